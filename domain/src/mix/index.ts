export * from './attribution';
export * from './margins';
export * from './report';
export * from './rows';
export * from './spans';
export * from './tally';
export * from './times';
