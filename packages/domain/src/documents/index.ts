export * from './document-rules';
export * from './schemas';
