export * from './strokeResult';
export * from './writingSession';
