import type {Chinese} from '../types';

export const contacts: Chinese['contacts'] = {};
