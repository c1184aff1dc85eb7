export { PATTERN_NEEDS } from './comparisons';
export { ANALYSED_DAYS } from './days';
export * from './lowRun';
export * from './patterns';
export * from './throughCycle';
export * from './trend';
