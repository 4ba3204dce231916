import { account } from './account';
import type { Area } from './area';
import { core } from './core';
import { graphs } from './graphs';
import { reports } from './reports';
import { research } from './research';
import { safety } from './safety';
import { treatment } from './treatment';

export const AREAS: Area[] = [safety, account, core, graphs, treatment, reports, research];
