export * from './findings';
export * from './ratings';
