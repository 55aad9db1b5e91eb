export * from './errorMessages';
export * from './text';
export * from './useFormat';
