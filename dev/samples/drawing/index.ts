export * from './motifs';
export * from './shapes';
export * from './text';
