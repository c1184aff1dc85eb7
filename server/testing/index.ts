export * from './access';
export * from './database';
export * from './server';
