import type { Area } from './area';

export const graphs: Area = {};
