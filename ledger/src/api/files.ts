import {defineEndpoints} from './endpoint';

export const fileEndpoints = defineEndpoints({});
