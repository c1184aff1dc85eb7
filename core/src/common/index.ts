export * from './dates';
export * from './limits';
export * from './schemas';
export * from './specialties';
export * from './text';
