/** Where things stand in the day view, in minutes that have really passed since the day began. */
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import { addMs, HOUR_MS } from '../calendar/days';
import { jobsIn, minutesFrom, type Span } from './periods';

/** A shorter job is drawn this long, so that it can be read and tapped. */
const SHORTEST_BLOCK = 45;
const USUAL_START = 8 * 60;
const USUAL_END = 18 * 60;
const LEAD_IN = 2 * 60;

export interface Block {
  job: Job;
  top: number;
  bottom: number;
  /** It fills `width` of the `lanes` that its group of overlapping jobs shares, beginning with `lane`. */
  lane: number;
  width: number;
  lanes: number;
}

/** An hour that the clocks repeat is here twice, and one that they skip is missing. */
export const hoursOf = ({ start, end }: Span): Instant[] =>
  Array.from({ length: Math.ceil(minutesFrom(start, end) / 60) }, (_, hour) => addMs(start, hour * HOUR_MS));

const collide = (a: Block, b: Block): boolean => a.top < b.bottom && b.top < a.bottom;

/** Each block takes the first lane that is free, and then widens over the free ones beside it. */
function sideBySide(group: Block[]): Block[] {
  const laneEnds: number[] = [];
  const placed = group.map((block) => {
    const free = laneEnds.findIndex((end) => end <= block.top);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = block.bottom;
    return { ...block, lane };
  });
  const lanes = laneEnds.length;
  return placed.map((block) => {
    const inTheWay = placed.filter((other) => other.lane > block.lane && collide(block, other));
    return { ...block, lanes, width: Math.min(lanes, ...inTheWay.map(({ lane }) => lane)) - block.lane };
  });
}

/** The blocks of a day's jobs, from the top down. */
export function layOutDay(day: Span, jobs: Job[]): Block[] {
  const blocks = jobsIn(day, jobs)
    .map((job) => {
      const top = Math.max(0, minutesFrom(day.start, job.start));
      const end = minutesFrom(day.start, job.end < day.end ? job.end : day.end);
      return { job, top, bottom: Math.max(end, top + SHORTEST_BLOCK), lane: 0, width: 1, lanes: 1 };
    })
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);

  const groups: Block[][] = [];
  let lowest = 0;
  for (const block of blocks) {
    if (block.top >= lowest) groups.push([]);
    groups.at(-1)!.push(block);
    lowest = Math.max(lowest, block.bottom);
  }
  return groups.flatMap(sideBySide);
}

/** Where the view opens: at the first job, or with now in sight once the day's work is near. */
export function openingMinute(day: Span, blocks: Block[], now: Instant): number {
  const first = blocks[0]?.top ?? USUAL_START;
  const last = Math.max(USUAL_END, ...blocks.map(({ bottom }) => bottom));
  const minute = minutesFrom(day.start, now);
  const atWork = minute > Math.max(0, first - LEAD_IN) && minute < last;
  const wanted = atWork ? Math.max(Math.min(first, minute), minute - LEAD_IN) : first;
  return Math.floor(wanted / 60) * 60;
}
