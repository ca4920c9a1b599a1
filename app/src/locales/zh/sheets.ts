import type {Chinese} from '../types';

export const sheets: Chinese['sheets'] = {};
