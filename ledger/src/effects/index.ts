export * from './balances';
export * from './cashEntry';
export * from './effects';
export * from './purchase';
export * from './spread';
export * from './ticket';
export * from './void';
export * from './writeOff';
