export * from './calendar-date';
export * from './collections';
export * from './countries';
export * from './durations';
export * from './field-schemas';
export * from './problem';
export * from './search-key';
