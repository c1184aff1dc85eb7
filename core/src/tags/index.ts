export * from './builtIn';
export * from './catalogue';
export * from './changes';
export * from './ranking';
export * from './spelling';
