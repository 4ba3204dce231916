import { groupBy } from '../collections';
import { fold } from '../text';
import { fitText, labelAt, lineHeight, textWidth } from './lettering';
import { clamp, type Band, type Frame } from './scales';
import { rectangle, upright } from './scene';
import { courseOf, toneOf, type Treatment } from './treatments';

/** One vertical line: a treatment, or the same one in each eye on one day. */
interface Marker {
  treatments: Treatment[];
  kind: Treatment['kind'];
  eye: Treatment['eye'];
  text: string;
  x: number;
}

/** A marker whose flag runs from `left` to `right`. Row 0 is next to the plot. */
interface Placed extends Marker {
  row: number;
  cost: number;
  left: number;
  right: number;
}

interface Layout {
  placed: Placed[];
  cost: number;
}

const ROWS = [0, 1, 2, 3];
/** Best first: a flag flies to the right of its line, or else to the left, or else sits on top of it. */
const SHARES_LEFT_OF_LINE = [0, 1, 0.5, 0.2, 0.8];
const GAP = 3;
const FLAG_PADDING = 5;
/** A longer course, such as monthly injections, reads better as a row of ticks than as one label over and over. */
const MOST_LABELLED_REPEATS = 3;
const LAYOUTS_KEPT = 60;
const UNLABELLED_COST = { procedure: 100, medication: 30 };
const EYE_SUFFIXES = { OD: ' (right)', OS: ' (left)', OU: '', none: '' };

/** In order of their claim to a label: procedures first, and the latest first. */
function markersOf(treatments: readonly Treatment[], { xOf, width, textSize }: Frame): Marker[] {
  const occasional = [...groupBy(treatments, courseOf).values()].filter(all => all.length <= MOST_LABELLED_REPEATS);
  return [...groupBy(occasional.flat(), ({ date, name }) => date + fold(name)).values()]
    .flatMap(together => {
      const [first] = together;
      if (!first) return [];
      const eye = together.every(other => other.eye === first.eye) ? first.eye : 'OU';
      const text = fitText(first.name, width * 0.8, textSize, EYE_SUFFIXES[eye]);
      return { treatments: together, kind: first.kind, eye, text, x: xOf(first.date) };
    })
    .sort((a, b) => UNLABELLED_COST[b.kind] - UNLABELLED_COST[a.kind] || b.x - a.x);
}

function placesFor(marker: Marker, { width, textSize }: Frame): Placed[] {
  const length = textWidth(marker.text, textSize) + FLAG_PADDING;
  return SHARES_LEFT_OF_LINE.flatMap((share, choice, all) => {
    const left = clamp(marker.x - share * length, 0, width - length);
    return ROWS.map(row => ({ ...marker, row, left, right: left + length, cost: row + choice / all.length }));
  });
}

/** Flags collide on one row, and the line of a higher flag must not run through a lower one. */
function collide(a: Placed, b: Placed): boolean {
  if (a.row === b.row) return a.left < b.right + GAP && b.left < a.right + GAP;
  const [lower, higher] = a.row < b.row ? [a, b] : [b, a];
  const shareALine = higher.x === lower.x && Math.min(lower.x - lower.left, lower.right - lower.x) < 1;
  return !shareALine && higher.x > lower.left - GAP && higher.x < lower.right + GAP;
}

/** Labels as many markers as fit, in few rows. It adds one marker at a time, keeping the best layouts so far. */
function arrange(markers: readonly Marker[], frame: Frame): Placed[] {
  let layouts: Layout[] = [{ placed: [], cost: 0 }];
  for (const marker of markers) {
    const places = placesFor(marker, frame);
    layouts = layouts
      .flatMap(({ placed, cost }) => [
        ...places
          .filter(place => !placed.some(other => collide(place, other)))
          .map(place => ({ placed: [...placed, place], cost: cost + place.cost })),
        { placed, cost: cost + UNLABELLED_COST[marker.kind] },
      ])
      .sort((a, b) => a.cost - b.cost)
      .slice(0, LAYOUTS_KEPT);
  }
  return layouts[0]?.placed ?? [];
}

/** Flags above the plot, each with a line down through it. `crowded` holds the courses that did not wholly fit. */
export function markerBand(
  treatments: readonly Treatment[],
  frame: Frame,
  top: number,
  plotHeight: number,
): Band & { crowded: Treatment[] } {
  const placed = arrange(markersOf(treatments, frame), frame);
  const labelled = new Set(placed.flatMap(marker => marker.treatments));
  const crowdedCourses = new Set(treatments.filter(treatment => !labelled.has(treatment)).map(courseOf));

  const flagHeight = lineHeight(frame.textSize);
  const bottom = top + Math.max(0, ...placed.map(({ row }) => row + 1)) * (flagHeight + GAP);
  const flags = placed.map(flag => ({
    ...flag,
    tone: toneOf(flag.eye),
    top: bottom - (flag.row + 1) * (flagHeight + GAP),
  }));
  return {
    shapes: flags.flatMap(flag => [
      { d: rectangle({ ...flag, bottom: flag.top + flagHeight }), fill: flag.tone, opacity: 0.1 },
      {
        d: upright(flag.x, flag.top + flagHeight, bottom + plotHeight),
        stroke: flag.tone,
        dash: flag.kind === 'medication' ? [2, 2] : undefined,
        opacity: 0.7,
      },
    ]),
    labels: flags.map(flag =>
      labelAt(flag.text, (flag.left + flag.right) / 2, flag.top, frame.textSize, { anchor: 'middle', tone: flag.tone }),
    ),
    bottom,
    crowded: treatments.filter(treatment => crowdedCourses.has(courseOf(treatment))),
  };
}
