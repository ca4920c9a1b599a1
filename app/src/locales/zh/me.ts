import type {Chinese} from '../types';

export const me: Chinese['me'] = {};
