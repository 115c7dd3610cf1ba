// Nothing here loads zod or phone metadata: the app's first screen imports it.
export * from './byteRanges';
export * from './clips';
export * from './fields';
export * from './limits';
export * from './links';
export * from './phoneDisplay';
export * from './plans';
export * from './refusals';
export * from './search';
export * from './states';
export * from './text';
export * from './trades';
export type * from './sends';
export type * from './shapes/types';
