export * from './lastWrite';
export * from './mergePeriods';
export * from './periodValue';
export * from './records';
export * from './schemas';
export * from './wire';
