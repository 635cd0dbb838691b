// The server imports this as `@coffee/domain/model`. The phone never loads it, nor its libraries.
export * from './changes';
export * from './packing';
export * from './verdicts';
export type {Sample} from './sample';
