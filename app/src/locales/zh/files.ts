import type {Chinese} from '../types';

export const files: Chinese['files'] = {};
