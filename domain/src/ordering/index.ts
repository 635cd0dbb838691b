export * from '../records/ordering';
export * from './cover';
export * from './forecast';
export * from './purchaseOrders';
export * from './suggestions';
export * from './suppliers';
export * from './weekdays';
