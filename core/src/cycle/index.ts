export * from './periods';
export * from './spans';
