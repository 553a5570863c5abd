import equal from 'fast-deep-equal';
import type { Instant } from '@contracts/stored';
import type { Break, TimeClaim, TimeEntry, TimeFlag, TimeTotals, Worked } from '@contracts/time';
import { listed } from '../text/words';
import { FLAG_WORDS } from '../time/flags';
import { type Chronicle, jobChange, quoted, type Sentences, without, type Words } from './chronicle';

type Times = Pick<Worked, 'clockIn' | 'clockOut'>;

interface EntryFacts
  extends Times, Pick<TimeEntry, 'breaks' | 'jobId' | 'travel' | 'wageRateMinor' | 'flags' | 'clearedFlags'> {
  pay: TimeTotals;
  /** An admin's latest edit. A change without one is a tap on the clock. */
  edit: { count: number; reason: string } | null;
}

interface ClaimFacts extends Pick<TimeClaim, 'source' | 'reason' | 'status' | 'declineReason'> {
  times: Times;
}

const momentIn = (instant: Instant, { dayAt, time }: Words): string => `${dayAt(instant)}, ${time(instant)}`;

const moveIn = (was: Instant, now: Instant, words: Words): string =>
  words.dayAt(was) === words.dayAt(now)
    ? `from ${words.time(was)} to ${words.time(now)}`
    : `from ${momentIn(was, words)} to ${momentIn(now, words)}`;

const timesIn = ({ clockIn, clockOut }: Times, words: Words): string =>
  clockOut
    ? `${words.dayAt(clockIn)}, ${words.timeRange(clockIn, clockOut)}`
    : `${momentIn(clockIn, words)} onward`;

const breakIn = ({ start, end }: Break, { time, timeRange }: Words): string =>
  end ? timeRange(start, end) : `from ${time(start)}`;

const payIn = ({ minutes, wageMinor }: TimeTotals, { hours, money }: Words): string =>
  `${hours(minutes)}\u00A0h and ${money(wageMinor)}`;

const reasonIn = (reason: string | null | undefined): Sentences => [reason && `Reason: ${reason}`];

const flagsIn = (verb: string, flags: TimeFlag[]): Sentences => [
  flags.length > 0 && `${verb} ${listed(flags.map((flag) => quoted(FLAG_WORDS[flag].label)))}`,
];

function breaksChange(was: Break[], now: Break[], words: Words, { edit }: EntryFacts): Sentences {
  const notIn = (others: Break[]) => (taken: Break) => !others.some((other) => equal(other, taken));
  const fresh = now.filter(notIn(was));
  if (!edit) {
    return fresh.map(({ start, end }) =>
      end ? `Ended the break at ${words.time(end)}` : `Started a break at ${words.time(start)}`,
    );
  }
  return [
    ...was.filter(notIn(now)).map((taken) => `Removed the break ${breakIn(taken, words)}`),
    ...fresh.map((taken) => `Added a break ${breakIn(taken, words)}`),
  ];
}

export const entryChronicle: Chronicle<'timeEntries', EntryFacts> = {
  subjectOf: ({ id }) => id,
  factsOf: ({ edits, ...entry }) => ({
    clockIn: entry.clockIn,
    clockOut: entry.clockOut,
    breaks: entry.breaks,
    jobId: entry.jobId,
    travel: entry.travel,
    wageRateMinor: entry.wageRateMinor,
    pay: { minutes: entry.minutes, wageMinor: entry.wageMinor },
    flags: entry.flags,
    clearedFlags: entry.clearedFlags,
    edit: edits.length > 0 ? { count: edits.length, reason: edits.at(-1)!.reason } : null,
  }),
  atFirst: ['clockIn', 'clockOut', 'breaks', 'jobId', 'travel', 'pay', 'flags', 'edit'],
  added(entry, words) {
    const { clockIn, clockOut, breaks, jobId, travel, pay, flags, edit } = entry;
    const task = jobId ? `, for ${quoted(words.nameOf(jobId))}` : travel ? ', for travel' : '';
    return [
      edit ? `Added it: ${timesIn(entry, words)}${task}` : `Clocked in on ${momentIn(clockIn, words)}${task}`,
      ...breaksChange([], breaks, words, entry),
      clockOut && `It comes to ${payIn(pay, words)}`,
      ...flagsIn('It was flagged', flags),
      ...reasonIn(edit?.reason),
    ];
  },
  changed: {
    clockIn: (was, now, words) => [`Changed the clock-in ${moveIn(was, now, words)}`],
    clockOut(was, now, words, { edit }) {
      if (!now) return ['Set it running again'];
      if (was) return [`Changed the clock-out ${moveIn(was, now, words)}`];
      return [`${edit ? 'Set the clock-out to' : 'Clocked out on'} ${momentIn(now, words)}`];
    },
    breaks: breaksChange,
    jobId: jobChange,
    travel: (_, now) => [now ? 'Marked it as travel' : 'It no longer counts as travel'],
    wageRateMinor: (was, now, { money }) => [`Changed the hourly rate from ${money(was)} to ${money(now)}`],
    pay: (was, now, words) => [
      was.minutes > 0
        ? `It went from ${payIn(was, words)} to ${payIn(now, words)}`
        : `It comes to ${payIn(now, words)}`,
    ],
    flags: (was, now) => flagsIn('It was flagged', without(now, was)),
    clearedFlags: (was, now) => flagsIn('Cleared the flag', without(now, was)),
    edit: (_, now) => reasonIn(now?.reason),
  },
};

const CLAIMED: Record<TimeClaim['source'], string> = {
  proposed: 'Proposed',
  clock: 'Clocked times that were kept for an admin to approve:',
  removed: 'Removed it, when it read',
};

export const claimChronicle: Chronicle<'timeClaims', ClaimFacts> = {
  subjectOf: ({ id, entryId }) => entryId ?? id,
  factsOf: ({ clockIn, clockOut, source, reason, status, declineReason }) => ({
    times: { clockIn, clockOut },
    source,
    reason,
    status,
    declineReason,
  }),
  atFirst: ['times', 'source', 'reason', 'declineReason'],
  always: ['times'],
  added: ({ times, source, reason, declineReason }, words) => [
    `${CLAIMED[source]} ${timesIn(times, words)}`,
    ...reasonIn(declineReason ?? reason),
  ],
  changed: {
    status: (_, now, words, { times }) => [
      `${now === 'approved' ? 'Approved' : 'Declined'} the claim for ${timesIn(times, words)}`,
    ],
    declineReason: (_, now) => reasonIn(now),
  },
};
