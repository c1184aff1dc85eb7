export * from './articles';
export * from './reels';
