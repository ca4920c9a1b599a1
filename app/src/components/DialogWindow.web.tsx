export {Modal as DialogWindow} from 'react-native';
