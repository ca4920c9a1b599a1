export * from './font';
export * from './hooks';
export * from './tokens';
