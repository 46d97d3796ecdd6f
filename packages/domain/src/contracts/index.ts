export * from './agenda';
export * from './contract-summary';
export * from './contract-term';
export * from './deadline-index';
export * from './deadlines';
export * from './schemas';
