import type {Chinese} from '../types';

export const profile: Chinese['profile'] = {};
