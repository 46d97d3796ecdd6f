export * from './answers';
export * from './level-range';
export * from './schemas';
export * from './suggestions';
