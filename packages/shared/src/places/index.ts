export * from './address';
export * from './fold';
export * from './label';
export * from './markets';
export * from './place-index';
export * from './query';
export * from './search';
export * from './twins';
