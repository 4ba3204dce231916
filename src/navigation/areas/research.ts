import type { Area } from './area';

export const research: Area = {};
