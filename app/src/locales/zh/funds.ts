import type {Chinese} from '../types';

export const funds: Chinese['funds'] = {};
