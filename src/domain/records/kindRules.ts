import type { FiltersOf, Kind, RecordOf } from '@contracts/kinds';
import type { Instant } from '@contracts/stored';
import { addDays, type DayRange, dayOf, startOfDay } from '../calendar/days';
import type { Occasion } from './operation';
import type { Order, Where } from './query';

const DAYS_BACK = 14;
const DAYS_AHEAD = 45;

/** The dates that a device takes whole at its first sync. */
export interface WorkingDays extends DayRange {
  /** The start of the first day. */
  since: Instant;
  timeZone: string;
}

export function workingDays({ business: { timeZone }, now }: Occasion): WorkingDays {
  const today = dayOf(now, timeZone);
  const from = addDays(today, -DAYS_BACK);
  return { from, to: addDays(today, DAYS_AHEAD), since: startOfDay(from, timeZone), timeZone };
}

/** How one kind of record is listed, cached and read. Each part has a default. */
export interface KindRules<K extends Kind> {
  /** The order of its list. By default, newest first. */
  order?: Order<K>;
  /** What its list's filters mean. By default each names a field that must equal it. */
  filter?(filters: FiltersOf<K>, occasion: Occasion): Where<K>;
  /** The text that the `q` filter looks through. */
  searchText?(record: RecordOf<K>): string;
  /** What a device takes at its first sync: records that pass any of these. By default, all. */
  workingSet?(days: WorkingDays): Where<K>[];
  /** Works out what changes with time alone, so that no read has to write. */
  asOf?(record: RecordOf<K>, occasion: Occasion): RecordOf<K>;
  /** The uploads that it holds. Whoever sees the record may fetch them. */
  files?: { keys(record: RecordOf<K>): string[]; photosOnly: boolean };
}
