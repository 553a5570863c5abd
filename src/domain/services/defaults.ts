/** What a service fills into the job form. */
import equal from 'fast-deep-equal';
import type { Service } from '@contracts/services';
import { USUAL_MINUTES } from '../jobs/times';

type Defaults = Pick<Service, 'priceMinor' | 'hourly' | 'durationMinutes' | 'checklist'>;

export const NO_DEFAULTS: Defaults = {
  priceMinor: null,
  hourly: false,
  durationMinutes: null,
  checklist: [],
};

export const defaultsOf = ({
  priceMinor,
  hourly,
  durationMinutes,
  checklist,
}: Defaults = NO_DEFAULTS): Defaults & { durationMinutes: number } => ({
  priceMinor: priceMinor || null,
  hourly,
  durationMinutes: durationMinutes ?? USUAL_MINUTES,
  checklist,
});

/**
 * What a form holds once `chosen` has taken the place of `former`. A part follows the new service only if it is
 * empty or still as the former one left it. The price and whether it is hourly are one part.
 */
export function afterChoosing(held: Defaults, former?: Defaults, chosen?: Defaults): Defaults {
  const [before, now] = [defaultsOf(former), defaultsOf(chosen)];
  const ownPrice = held.hourly !== before.hourly || ![null, before.priceMinor].includes(held.priceMinor);
  const ownChecklist = held.checklist.length > 0 && !equal(held.checklist, before.checklist);
  const { priceMinor, hourly } = ownPrice ? held : now;
  const { checklist } = ownChecklist ? held : now;
  const { durationMinutes } = held.durationMinutes === before.durationMinutes ? now : held;
  return { priceMinor, hourly, checklist, durationMinutes };
}

/** A checklist as it is typed or pasted: a task a line, with or without bullets. */
export const tasksIn = (text: string): string[] => [
  ...new Set(
    text
      .split('\n')
      .map((line) => line.replace(/^\s*[-*•](\s|$)/, '').trim())
      .filter(Boolean),
  ),
];
