export * from './reminder-log';
export * from './reminder-plan';
export * from './schemas';
