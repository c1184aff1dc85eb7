export * from './access';
export * from './accounts';
export * from './database';
export * from './process';
export * from './server';
export * from './traces';
