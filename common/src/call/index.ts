export * from './client';
export * from './controller';
export * from './dailyClient';
export * from './session';
export * from './state';
