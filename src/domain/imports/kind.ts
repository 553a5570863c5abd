import { addMs, MINUTE_MS } from '../calendar/days';
import type { KindRules } from '../records/kindRules';

/** A running import reports after every batch, so one that has been silent this long has lost its server. */
const SILENCE_MS = 5 * MINUTE_MS;

export const importRules: KindRules<'imports'> = {
  asOf: (record, { now }) =>
    record.status === 'running' && addMs(record.updatedAt, SILENCE_MS) < now
      ? { ...record, status: 'stopped' }
      : record,
};
