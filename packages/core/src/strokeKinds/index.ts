export * from './strokeKinds';
