import type { Area } from './area';

export const safety: Area = {};
