import type {Chinese} from '../types';

export const purchasing: Chinese['purchasing'] = {};
