export {layOver} from './layOver';
export type {Onlooker} from './Layer';
export {Patched} from './Patched';
export {recordEffects} from './recordEffects';
export * from './rows';
