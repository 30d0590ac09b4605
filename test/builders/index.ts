export * from './account';
export * from './catalogue';
export * from './ids';
export * from './permit';
