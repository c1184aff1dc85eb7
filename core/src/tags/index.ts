export * from './builtIn';
export * from './spelling';
