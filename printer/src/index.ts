export {printerDriver} from './driver';
