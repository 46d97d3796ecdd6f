export * from './list-status';
export * from './schemas';
