export * from './findings';
export * from './ratings';
export * from './work';
