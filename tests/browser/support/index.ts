export * from './accessible';
export * from './actions';
export * from './browser';
