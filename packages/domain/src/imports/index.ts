export * from './column-mapping';
export * from './schemas';
export * from './workbook';
