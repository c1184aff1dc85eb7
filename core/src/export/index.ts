export * from './dayLogs';
