export * from './permit-rules';
export * from './schemas';
