/** A business's Stripe secrets. They are stored encrypted, and leave this file only on their way to Stripe's adapter. */
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Scope, WriteScope } from '../../records/storage';
import { checkouts, stripeKeys } from './tables';

type Secrets = Record<'secretKey' | 'webhookSecret', string>;

const CIPHER = 'aes-256-gcm';

/** Each business has a key of its own, so a secret copied into another's row is useless there. */
const keyOf = (appSecret: string, businessId: string): Buffer =>
  Buffer.from(hkdfSync('sha256', appSecret, businessId, 'stripe keys', 32));

function seal(key: Buffer, secret: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce);
  const sealed = Buffer.concat([cipher.update(secret), cipher.final()]);
  return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64')).join('.');
}

function unseal(key: Buffer, stored: string | null | undefined): string | undefined {
  if (!stored) return undefined;
  const [nonce, sealed, tag] = stored.split('.').map((part) => Buffer.from(part, 'base64'));
  const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: 16 }).setAuthTag(tag);
  try {
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
  } catch {
    // APP_SECRET has changed. The secret is as good as gone, and an admin must be able to paste it again.
    return undefined;
  }
}

export async function readKeys({ db, businessId }: Scope, appSecret: string): Promise<Partial<Secrets>> {
  const [row] = await db.select().from(stripeKeys).where(eq(stripeKeys.businessId, businessId));
  const key = keyOf(appSecret, businessId);
  return { secretKey: unseal(key, row?.secretKey), webhookSecret: unseal(key, row?.webhookSecret) };
}

const unsettledIn = (businessId: string): SQL | undefined =>
  and(eq(checkouts.businessId, businessId), sql`${checkouts.status} in ('open', 'submitted')`);

/** For each checkout that is unsettled since before a change of key, the secret of the webhook that knows it. */
export async function formerWebhooks(
  { db, businessId }: Scope,
  appSecret: string,
): Promise<{ sessionId: string | null; webhookSecret?: string }[]> {
  const rows = await db.select().from(checkouts).where(unsettledIn(businessId));
  const key = keyOf(appSecret, businessId);
  return rows.map((row) => ({
    sessionId: row.sessionId,
    webhookSecret: unseal(key, row.formerWebhookSecret),
  }));
}

export async function saveKeys(
  { db, businessId, stamp }: WriteScope,
  appSecret: string,
  secrets: Secrets,
): Promise<void> {
  const replaced = sql`(select webhook_secret from ${stripeKeys} where business_id = ${businessId})`;
  await db
    .update(checkouts)
    .set({ keyChangedAt: stamp, formerWebhookSecret: replaced })
    .where(and(unsettledIn(businessId), isNull(checkouts.keyChangedAt)));

  const key = keyOf(appSecret, businessId);
  const sealed = { secretKey: seal(key, secrets.secretKey), webhookSecret: seal(key, secrets.webhookSecret) };
  await db
    .insert(stripeKeys)
    .values({ businessId, ...sealed })
    .onConflictDoUpdate({ target: stripeKeys.businessId, set: sealed });
}

export async function forgetSecretKey({ db, businessId }: Scope): Promise<void> {
  await db.update(stripeKeys).set({ secretKey: null }).where(eq(stripeKeys.businessId, businessId));
}
