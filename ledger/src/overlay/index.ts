export {layOver} from './layOver';
export type {Onlooker} from './Layer';
export * from './rows';
