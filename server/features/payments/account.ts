/** Using a business's stored Stripe key. When Stripe turns it away, the business's admins are shown that. */
import { and, isNotNull, not } from 'drizzle-orm';
import { update } from '@/domain/records/steps';
import type { PaymentAccount } from '../../adapters/payments';
import { faultOf, StripeError } from '../../adapters/paymentsHttp';
import type { Services } from '../../services';
import { businesses } from '../business/tables';
import { readKeys } from './keys';

export type AccountNeeds = Pick<Services, 'database' | 'writer' | 'payments' | 'secret' | 'clock'>;

export async function withAccount<T>(
  { database, writer, payments, secret }: AccountNeeds,
  businessId: string,
  work: (account: PaymentAccount) => Promise<T>,
): Promise<T> {
  const { secretKey } = await readKeys({ db: database.db, businessId }, secret);
  try {
    if (!secretKey) throw new StripeError('bad_key', 'the stored key cannot be read with this APP_SECRET');
    return await work(payments(secretKey));
  } catch (error) {
    if (faultOf(error) !== 'bad_key' && faultOf(error) !== 'no_permission') throw error;
    await writer.inBusiness(businessId, { action: 'noteRefusedKey' }, async (tx, { business }) => {
      const isStillInUse = business.paymentMode && (await readKeys(tx, secret)).secretKey === secretKey;
      if (isStillInUse) await tx.run(update('businesses', business, { paymentKeyRefused: true }));
    });
    throw error;
  }
}

/** So that an admin usually hears of a revoked or expired key before a customer does. */
export async function checkStripeKeys(services: Services): Promise<void> {
  const connected = await services.database.db
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(isNotNull(businesses.paymentMode), not(businesses.paymentKeyRefused)));
  for (const { id } of connected) {
    await withAccount(services, id, (account) => account.checkKey()).catch((error: Error) =>
      services.log.warn({ businessId: id }, error.message),
    );
  }
}
