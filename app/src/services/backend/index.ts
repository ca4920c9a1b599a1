export * from './address';
export * from './ApiError';
export * from './Backend';
export * from './httpBackend';
