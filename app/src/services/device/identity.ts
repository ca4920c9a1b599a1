import {Platform} from 'react-native';

function modelName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const identity = {name: modelName(), serverUrl: ''};
