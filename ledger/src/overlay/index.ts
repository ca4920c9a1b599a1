export {layOver} from './layOver';
export type {Onlooker} from './Layer';
export {leftToWriteOff} from './leftToWriteOff';
export {Patched} from './Patched';
export {recordEffects} from './recordEffects';
export * from './rows';
