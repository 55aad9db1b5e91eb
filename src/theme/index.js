export * from './hooks';
export * from './metrics';
export * from './themes';
export * from './typography';
