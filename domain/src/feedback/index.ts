export * from './feedback';
export * from './filters';
