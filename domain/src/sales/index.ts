export * from './orders';
export * from './shifts';
