import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { uniqueSlug } from '@/domain/business/codes';
import type { Business } from '@contracts/business';
import { refusal } from '@contracts/refusal';
import { type Db, prepared } from '../../db/database';
import { AS_JSON } from '../../records/select';
import { businesses, slugs } from './tables';

/** Takes `wanted` if nobody has ever had it, and otherwise the name with a random ending. */
export async function claimSlug(
  db: Db,
  name: string,
  wanted = uniqueSlug(name, randomUUID()),
): Promise<string> {
  const { rowCount } = await db.insert(slugs).values({ slug: wanted }).onConflictDoNothing();
  return rowCount ? wanted : claimSlug(db, name);
}

export async function needBusinessAt(db: Db, slug: string): Promise<Business> {
  const [found] = await prepared<{ business: Business }>(
    db,
    sql`select ${AS_JSON.businesses} as business from ${businesses} where slug = ${slug.toLowerCase()}`,
  );
  if (!found) throw refusal('not_found', 'This booking link is not active');
  return found.business;
}
