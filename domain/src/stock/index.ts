export * from './arrival';
export * from './costing';
export * from './counting';
export * from './deliveries';
export * from './quotes';
export * from './receiving';
export * from './reorder';
export * from './tally';
