export * from './schemas';
export * from './thread';
