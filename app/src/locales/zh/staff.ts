import type {Chinese} from '../types';

export const staff: Chinese['staff'] = {};
