import type {Chinese} from '../types';

export const stock: Chinese['stock'] = {};
