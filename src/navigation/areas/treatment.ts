import type { Area } from './area';

export const treatment: Area = {};
