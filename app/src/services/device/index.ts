import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {watchConnection} from './connection';
import type {Device} from './Device';
import {identity} from './identity';
import {holdLock} from './tabLock';
import {vault} from './vault';

export const thisDevice: Device = {
  ...identity,
  storage: createAsyncStorage('steelyard'),
  vault,
  nowMs: () => Date.now(),
  watchConnection,
  holdLock,
};
