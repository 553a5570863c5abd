/** Whose devices a write should wake. Every admin's does; most cleaners have nothing to do with most writes. */
import { type Sight, sightOf } from '@/domain/access/roles';
import { matcher } from '@/domain/records/query';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { Written } from './storage';

/** A notice holds 8,000 bytes. */
const MOST_NAMED = 100;

/** The ids of some staff, or all of them. */
export type Audience = string[] | 'everyone';

function audienceOfOne({ kind, before, after }: Written): Audience {
  const sight: Sight<Kind> | undefined = sightOf(kind, 'staff');
  const versions: RecordOf<Kind>[] = [before, after].filter((version) => version !== undefined);
  if (!sight || !versions.some(matcher(sight.where ?? {}))) return [];
  if (sight.own) return versions.map((version) => version[sight.own!]);
  if (kind === 'jobs') return [before, after].flatMap((job) => job?.assigneeIds ?? []);
  // A new customer is seen only through a job of the same write.
  return kind === 'customers' && !before ? [] : 'everyone';
}

export function audienceOf(written: Written[]): Audience {
  const audiences = written.map(audienceOfOne);
  const named = [...new Set(audiences.flat())];
  return audiences.includes('everyone') || named.length > MOST_NAMED ? 'everyone' : named;
}
