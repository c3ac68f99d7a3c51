export * from './character';
export * from './curriculum';
