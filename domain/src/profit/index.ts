export * from '../records/tax';
export * from './rates';
export * from './split';
