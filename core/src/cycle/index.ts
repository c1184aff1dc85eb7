export * from './cycles';
export * from './estimate';
export * from './flow';
export * from './marks';
export * from './outlook';
export * from './periods';
export * from './spans';
export * from './summary';
