import type {Chinese} from '../types';

export const home: Chinese['home'] = {};
