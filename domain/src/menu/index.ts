export * from './recipes';
