export * from './lowRun';
