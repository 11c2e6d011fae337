export * from './apiClient';
export * from './call';
export * from './chart';
export * from './cycleDay';
export * from './dates';
export * from './realtime';
export * from './schemas';
export * from './tokens';
