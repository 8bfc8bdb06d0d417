// Simulated equipment for tests, benchmarks and the preview. See docs/lab.md.
export * from './clocks';
export * from './scenarios';
export type * from './types/equipment';
export type * from './types/network';
export type * from './types/wire';
export type * from './types/world';
