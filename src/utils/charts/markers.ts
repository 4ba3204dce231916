import { groupBy } from '../collections';
import { fold } from '../text';
import { fitText, labelAt, lineHeight, textWidth } from './lettering';
import { clamp, type Band, type Frame } from './scales';
import { upright } from './scene';
import { courseOf, toneOf, type Treatment } from './treatments';

/** One vertical line: a treatment, or the same one in each eye on one day. */
interface Marker {
  treatments: Treatment[];
  eye: Treatment['eye'];
  text: string;
  x: number;
}

/** A marker whose label runs from `left` to `right`. Row 0 is next to the plot. */
interface Placed extends Marker {
  row: number;
  anchor: 'start' | 'middle' | 'end';
  left: number;
  right: number;
}

interface Layout {
  placed: Placed[];
  cost: number;
}

const ROWS = [0, 1, 2];
const GAP = 4;
/** A longer course, such as monthly injections, reads better as a row of ticks than as one label over and over. */
const MOST_LABELLED_REPEATS = 3;
const LAYOUTS_KEPT = 40;
const ANCHOR_COST = { start: 0, end: 0.2, middle: 0.4 };
const UNLABELLED_COST = { procedure: 100, medication: 30 };
const EYE_SUFFIXES = { OD: ' (right)', OS: ' (left)', OU: '', none: '' };

function markersOf(treatments: readonly Treatment[], { xOf, width, textSize }: Frame): Marker[] {
  const occasional = [...groupBy(treatments, courseOf).values()].filter(all => all.length <= MOST_LABELLED_REPEATS);
  return [...groupBy(occasional.flat(), ({ date, name }) => date + fold(name)).values()]
    .flatMap(together => {
      const [first] = together;
      if (!first) return [];
      const eye = together.every(other => other.eye === first.eye) ? first.eye : 'OU';
      const text = fitText(first.name, width * 0.8, textSize, EYE_SUFFIXES[eye]);
      return { treatments: together, eye, text, x: xOf(first.date) };
    })
    .sort((a, b) => a.x - b.x);
}

function placesFor(marker: Marker, { width, textSize }: Frame): Placed[] {
  const length = textWidth(marker.text, textSize);
  const sides = [
    { anchor: 'start', left: marker.x + GAP },
    { anchor: 'end', left: marker.x - GAP - length },
    { anchor: 'middle', left: clamp(marker.x - length / 2, 0, width - length) },
  ] as const;
  return sides
    .filter(({ left }) => left >= 0 && left <= width - length)
    .flatMap(side => ROWS.map(row => ({ ...marker, ...side, row, right: side.left + length })));
}

/** Labels collide on one row, and the line of a higher label must not run through a lower one. */
function collide(a: Placed, b: Placed): boolean {
  if (a.row === b.row) return a.left < b.right + 3 * GAP && b.left < a.right + 3 * GAP;
  const [lower, higher] = a.row < b.row ? [a, b] : [b, a];
  return higher.x > lower.left - GAP / 2 && higher.x < lower.right + GAP / 2;
}

/** Labels as many markers as fit, procedures first, in few rows. It goes left to right, keeping the best layouts. */
function arrange(markers: readonly Marker[], frame: Frame): Placed[] {
  let layouts: Layout[] = [{ placed: [], cost: 0 }];
  for (const marker of markers) {
    const places = placesFor(marker, frame);
    const unlabelled = Math.max(...marker.treatments.map(({ kind }) => UNLABELLED_COST[kind]));
    layouts = layouts
      .flatMap(({ placed, cost }) => [
        ...places
          .filter(place => !placed.some(other => collide(place, other)))
          .map(place => ({ placed: [...placed, place], cost: cost + place.row + ANCHOR_COST[place.anchor] })),
        { placed, cost: cost + unlabelled },
      ])
      .sort((a, b) => a.cost - b.cost)
      .slice(0, LAYOUTS_KEPT);
  }
  return layouts[0]?.placed ?? [];
}

/** Labels above the plot, each with a line down through it. `crowded` holds the courses that did not wholly fit. */
export function markerBand(
  treatments: readonly Treatment[],
  frame: Frame,
  top: number,
  plotHeight: number,
): Band & { crowded: Treatment[] } {
  const placed = arrange(markersOf(treatments, frame), frame);
  const labelled = new Set(placed.flatMap(marker => marker.treatments));
  const crowdedCourses = new Set(treatments.filter(treatment => !labelled.has(treatment)).map(courseOf));

  const rowHeight = lineHeight(frame.textSize);
  const bottom = top + Math.max(0, ...placed.map(({ row }) => row + 1)) * rowHeight;
  const topOf = (row: number): number => bottom - (row + 1) * rowHeight;
  return {
    shapes: placed.map(({ x, row, anchor, eye, treatments: [first] }) => ({
      d: upright(x, anchor === 'middle' ? topOf(row - 1) : topOf(row) + 2, bottom + plotHeight),
      stroke: toneOf(eye),
      dash: first?.kind === 'medication' ? [2, 2] : undefined,
      opacity: 0.7,
    })),
    labels: placed.map(({ text, left, right, row, anchor, eye }) => {
      const x = { start: left, middle: (left + right) / 2, end: right }[anchor];
      return labelAt(text, x, topOf(row), frame.textSize, { anchor, tone: toneOf(eye) });
    }),
    bottom,
    crowded: treatments.filter(treatment => crowdedCourses.has(courseOf(treatment))),
  };
}
