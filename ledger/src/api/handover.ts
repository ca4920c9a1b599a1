import {defineEndpoints} from './endpoint';

export const handoverEndpoints = defineEndpoints({});
