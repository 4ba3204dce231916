import { FileSweeper } from '../../screens/startup/FileSweeper';
import type { Area } from './area';

export const reports: Area = { Wrapper: FileSweeper };
