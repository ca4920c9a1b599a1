import type {Chinese} from '../types';

export const sync: Chinese['sync'] = {};
