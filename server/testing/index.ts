export * from './access';
export * from './accounts';
export * from './database';
export * from './server';
export * from './traces';
