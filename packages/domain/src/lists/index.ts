export * from './list-status';
export * from './player-profile';
export * from './schemas';
