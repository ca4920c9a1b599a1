export * from './dates';
export * from './errorText';
export * from './keysOf';
export * from './platform';
export * from './quantityText';
export * from './search';
export * from './typedTime';
export * from './useTask';
