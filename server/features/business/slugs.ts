import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { uniqueSlug } from '@/domain/business/codes';
import type { Business } from '@contracts/business';
import { refusal } from '@contracts/refusal';
import type { Db } from '../../db/database';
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
  const [business] = await db.select().from(businesses).where(eq(businesses.slug, slug.toLowerCase()));
  if (!business) throw refusal('not_found', 'This booking link is not active');
  return business;
}
