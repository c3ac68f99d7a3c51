export * from './boundingBox';
export * from './direction';
export * from './point';
export * from './polyline';
export * from './proximity';
export * from './simplifyPolyline';
