export * from './contract-term';
export * from './schemas';
