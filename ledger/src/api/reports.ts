import {defineEndpoints} from './endpoint';

export const reportEndpoints = defineEndpoints({});
