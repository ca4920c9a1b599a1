import type {Chinese} from '../types';

export const records: Chinese['records'] = {};
