export * from './measures';
export * from './spoken';
export * from './typedQuantity';
