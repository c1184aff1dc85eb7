export * from './account';
export * from './common';
export * from './cycle';
export * from './diary';
export * from './export';
export * from './mood';
export * from './tags';
