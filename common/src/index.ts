export * from './apiClient';
export * from './cycleDay';
export * from './dates';
export * from './realtime';
export * from './schemas';
export * from './tokens';
