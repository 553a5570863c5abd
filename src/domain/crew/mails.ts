/** The mails to cleaners. They name days by their dates, since they may be read a day late, and hold no notes. */
import type { Booking } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import type { Message } from '@contracts/messages';
import { dayOf } from '../calendar/days';
import { customerName } from '../customers/names';
import { jobsDuring } from '../jobs/kind';
import { isOpen } from '../jobs/status';
import type { Compose, Sending } from '../messages/letter';
import { queueMessages, type Wanted } from '../messages/queue';
import { isOn } from '../messages/topics';
import type { Context, MemberContext, Occasion } from '../records/operation';
import { find, type Steps } from '../records/steps';
import type { Span } from '../schedule/periods';
import { formatFor } from '../text/format';
import { plural } from '../text/words';
import { bookingOf, changeBetween, nextTwoDays, type ScheduleChange, touches } from './notices';

/** Gathers what is to be said about jobs into one mail for each member. */
function byMember(items: [memberId: string, jobId: string, known: unknown][]): Wanted[] {
  const abouts: Record<string, Message['about']> = {};
  for (const [memberId, jobId, known] of items) (abouts[memberId] ??= {})[jobId] = JSON.stringify(known);
  return Object.entries(abouts).map(([recipientId, about]) => ({ recipientId, about }));
}

function when({ start, end }: Span, { business }: Occasion): string {
  const format = formatFor(business);
  return `${format.day(dayOf(start, business.timeZone))}, ${format.timeRange(start, end)}`;
}

/** Gives a way to write any of these jobs on one line. */
function* describer(jobs: Job[], occasion: Occasion): Steps<(job: Job) => string> {
  const customers = yield* find('customers', { id: { in: jobs.map(({ customerId }) => customerId) } });
  return (job) =>
    [when(job, occasion), customerName(customers.find(({ id }) => id === job.customerId)), job.address]
      .filter(Boolean)
      .join(' · ');
}

const jobsOf = ({ about }: Message): Steps<Job[]> =>
  find('jobs', { id: { in: Object.keys(about) } }, { order: { by: 'start' } });

const under = (heading: string, lines: string[]): string =>
  lines.length > 0 ? [heading, ...lines].join('\n') : '';

const myJobsLink = ({ publicUrl }: Sending): string =>
  `Open My Jobs, so that the office knows you have seen this:\n${publicUrl}/app/my-jobs`;

export function* queueScheduleMails(changes: ScheduleChange[], context: Context): Steps<void> {
  if (!isOn(context.business, 'scheduleChange')) return;
  const soon = nextTwoDays(context.now);
  const urgent = changes.filter(({ news, was, latest }) => news && touches(soon, was, latest));
  const wanted = byMember(urgent.map(({ memberId, jobId, was }) => [memberId, jobId, was]));
  yield* queueMessages('scheduleChange', wanted, 'whenQuiet', context);
}

/** The net change to a cleaner's next two days, and those days as they now stand. */
export const scheduleChangeLetter: Compose = function* (message, sending) {
  const { recipientId, about } = message;
  const { timeZone } = sending.business;
  const soon = nextTwoDays(sending.now);
  const changed = yield* jobsOf(message);
  const days = jobsDuring({ from: dayOf(soon.start, timeZone), to: dayOf(soon.end, timeZone) }, timeZone);
  const coming = yield* find(
    'jobs',
    { ...days, assigneeIds: { has: recipientId } },
    { order: { by: 'start' } },
  );
  const describe = yield* describer([...changed, ...coming], sending);

  const lines = Object.entries(about).flatMap(([jobId, known]) => {
    const job = changed.find(({ id }) => id === jobId);
    const [was, latest]: Booking[] = [JSON.parse(known!), bookingOf(recipientId, job)];
    const change = changeBetween(was, latest);
    if (!change || !touches(soon, was, latest)) return [];
    const words = {
      new: () => `New: ${describe(job!)}`,
      moved: () => `Moved: ${describe(job!)} (was ${when(was!, sending)})`,
      relocated: () => `New address: ${describe(job!)}`,
      off: () =>
        job?.assigneeIds.includes(recipientId)
          ? `Cancelled: ${describe({ ...job, ...was })}`
          : `No longer yours: ${when(was!, sending)}`,
    };
    return { start: (latest ?? was)!.start, words: words[change]() };
  });
  if (lines.length === 0 || !sending.wants('scheduleChange')) return null;

  lines.sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  return {
    subject: `${plural(lines.length, 'change')} to your next two days`,
    paragraphs: [
      lines.map(({ words }) => words).join('\n'),
      under('Your visits are now:', coming.filter(isOpen).map(describe)) ||
        'You now have no visits in the next two days.',
      myJobsLink(sending),
    ],
  };
};

type Swap = [awayId: string, standInId: string | null];

/** To the member who is away, each stand-in, and the partners who now work with someone else. */
export function* queueCoverMails(covered: [Job, Swap][], context: MemberContext): Steps<void> {
  const told = covered.flatMap(([job, swap]) =>
    [swap[0], ...job.assigneeIds]
      .filter((memberId) => memberId !== context.actor.id)
      .map((memberId): [string, string, Swap] => [memberId, job.id, swap]),
  );
  yield* queueMessages('cover', byMember(told), 'now', context);
}

export const coverLetter: Compose = function* (message, sending) {
  const { recipientId, about } = message;
  const jobs = (yield* jobsOf(message)).filter(isOpen);
  const describe = yield* describer(jobs, sending);
  const names = new Map((yield* find('members', {})).map(({ id, name }) => [id, name]));

  const [taken, shared, handed]: string[][] = [[], [], []];
  for (const job of jobs) {
    const [awayId, standInId]: Swap = JSON.parse(about[job.id]!);
    const away = names.get(awayId);
    const standIn = standInId && job.assigneeIds.includes(standInId) && names.get(standInId);
    if (job.assigneeIds.includes(awayId)) continue;
    if (recipientId === awayId) handed.push(when(job, sending) + (standIn ? ` · covered by ${standIn}` : ''));
    else if (!job.assigneeIds.includes(recipientId)) continue;
    else if (recipientId === standInId) taken.push(`${describe(job)} (for ${away})`);
    else shared.push(`${describe(job)} (${standIn ? `with ${standIn} in place of` : 'without'} ${away})`);
  }

  const parts = [
    [taken, `You are covering ${plural(taken.length, 'visit')}`],
    [shared, `Your crew has changed for ${plural(shared.length, 'visit')}`],
    [handed, `You are off ${plural(handed.length, 'visit')} while you are away`],
  ] as const;
  const subject = parts.find(([lines]) => lines.length > 0)?.[1];
  if (!subject) return null;
  return {
    subject,
    paragraphs: [
      ...parts.map(([lines, heading]) => under(`${heading}:`, lines)),
      taken.length + shared.length > 0 ? myJobsLink(sending) : '',
    ],
  };
};
