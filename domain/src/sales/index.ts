export * from '../records/feed';
export * from './finance';
export * from './menuWarnings';
export * from './orders';
export * from './quiet';
export * from './refunds';
export * from './revisions';
export * from './shifts';
