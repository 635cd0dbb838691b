export * from './findings';
export * from './praise';
export * from './ratings';
export * from './work';
