import { EYE_NAMES } from '../../data/labels';
import { EYES, type Day } from '../../types/records';
import type { Overview } from '../../types/views';
import { daysBetween, formatDay } from '../calendar';
import { dotted } from '../text';
import { describeRegimen, splitMedications } from '../treatment/medications';
import { describeInjections, summariseInjections } from '../treatment/procedures';
import { describeDue } from '../visits/reviews';

// A course has no stop date. Implants are repeated about twice a year, so a year without one is not current.
const COURSE_LAPSES_AFTER_DAYS = 365;

interface CareFacts {
  treatment: { id: string; name: string; detail: string }[];
  reviews: string[];
}

/** The medicines being taken, each eye's course of injections, and the reviews still to come. */
export function careFacts({ medications, procedures, reviews }: Omit<Overview, 'readings'>, today: Day): CareFacts {
  const courses = summariseInjections(procedures);
  const medicines = splitMedications(medications, today).current.map(medication => ({
    id: medication.id,
    name: medication.name,
    detail: describeRegimen(medication),
  }));
  const injections = EYES.flatMap(eye => {
    const course = courses[eye];
    if (!course || daysBetween(course.last, today) > COURSE_LAPSES_AFTER_DAYS) return [];
    return {
      id: eye,
      name: `${EYE_NAMES[eye]} injections`,
      detail: dotted(describeInjections(course, today), course.lastDrug),
    };
  });
  return {
    treatment: [...medicines, ...injections],
    reviews: reviews.map(({ due }) => `${formatDay(due)} (${describeDue(due, today)})`),
  };
}
