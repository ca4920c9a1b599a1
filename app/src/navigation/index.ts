export * from './hooks';
export type {TabName, TabParams} from './tabs';
