export * from './invite-link';
export * from './lock-state';
export * from './schemas';
