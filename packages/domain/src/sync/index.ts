export * from './record-map';
export * from './schemas';
