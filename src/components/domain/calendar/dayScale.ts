/** The day view's sizes. They are counted in lines of text, so that the grid grows when text is enlarged. */
import type { Block } from '@/domain/schedule/dayLayout';

const LINES_AN_HOUR = 3.75;
const NARROWEST_LANE = 5.7;
const SCROLLED_LANE = 7.25;
const LINES_OF_RULER = 2.9;
const GAP = 2;

export interface DayScale {
  /** The height of a line of a tile's text. */
  line: number;
  /** Of the whole view. */
  width: number;
}

export const minuteHeight = ({ line }: DayScale): number => (line * LINES_AN_HOUR) / 60;

/** A line is left free above midnight, for its label. */
export const heightAt = (minutes: number, scale: DayScale): number =>
  scale.line + minutes * minuteHeight(scale);

export const rulerWidth = ({ line }: DayScale): number => line * LINES_OF_RULER;

const widthInSight = (scale: DayScale): number => scale.width - rulerWidth(scale);

/** Lanes that would be too narrow to read scroll sideways instead. */
export const overflows = (lanes: number, scale: DayScale): boolean =>
  lanes * scale.line * NARROWEST_LANE > widthInSight(scale);

export const lanesWidth = (lanes: number, scale: DayScale): number =>
  overflows(lanes, scale) ? lanes * scale.line * SCROLLED_LANE : widthInSight(scale);

export function boxOf(
  { top, bottom, lane, width, lanes }: Block,
  scale: DayScale,
): Record<'top' | 'left' | 'width' | 'height', number> {
  const laneWidth = lanesWidth(lanes, scale) / lanes;
  return {
    top: heightAt(top, scale),
    left: lane * laneWidth,
    width: Math.min(width * laneWidth, widthInSight(scale)) - GAP,
    height: (bottom - top) * minuteHeight(scale) - GAP / 2,
  };
}
