export * from './fields.js';
export * from './history.js';
export * from './people.js';
export * from './sales.js';
export * from './signing.js';
export * from './snapshot.js';
