export * from '../records/feed';
export * from './finance';
export * from './orders';
export * from './revisions';
export * from './shifts';
