export {layOver} from './layOver';
export type {Onlooker} from './Layer';
export {recordEffects} from './recordEffects';
export * from './rows';
