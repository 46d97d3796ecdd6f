export * from './client-filter';
export * from './client-name';
export * from './client-summary';
export * from './positions';
export * from './schemas';
