import type {Chinese} from '../types';

export const cashier: Chinese['cashier'] = {};
