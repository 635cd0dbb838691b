export * from '../records/profit';
export * from '../records/tax';
export * from './profit';
export * from './rates';
export * from './split';
