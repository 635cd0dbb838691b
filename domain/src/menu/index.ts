export * from './categories';
export * from './history';
export * from './options';
export * from './recipes';
export * from './redo';
export * from './writeOffs';
