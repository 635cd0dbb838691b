export * from './deliveriesReport';
export * from './effects';
export * from './ledger';
export * from './movement';
export * from './moves';
export * from './projection';
export * from './shares';
export * from './totals';
