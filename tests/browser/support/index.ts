export * from './accessible';
export * from './actions';
export * from './browser';
export * from './long-texts';
export * from './roomy';
export * from './sweep';
