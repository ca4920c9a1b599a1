import type {Chinese} from '../types';

export const sales: Chinese['sales'] = {};
