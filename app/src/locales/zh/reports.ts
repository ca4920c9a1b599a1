import type {Chinese} from '../types';

export const reports: Chinese['reports'] = {};
