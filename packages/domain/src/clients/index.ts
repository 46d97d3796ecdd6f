export * from './client-name';
export * from './positions';
export * from './schemas';
