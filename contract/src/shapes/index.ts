export * from './accounts';
export * from './common';
export * from './companies';
export * from './greetings';
export * from './live';
export * from './subscriptions';
export * from './threads';
export * from './videos';
