import type { Day } from '../types/records';
import { accept, refuse, type Parsed } from './parsed';

export const checkNextReview = (nextReview: Day, visitDate: Day): Parsed<Day> =>
  nextReview < visitDate ? refuse('Next review cannot be before the visit') : accept(nextReview);
