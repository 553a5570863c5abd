/** `npm run restored`: what follows the loading of a backup, before the server starts. It is safe to repeat. */
import path from 'node:path';
import { later } from '@/domain/records/steps';
import { plural } from '@/domain/text/words';
import { migrate } from './db/migrate';
import { businesses } from './features/business/tables';
import { findLostPayments } from './features/payments/findLost';
import { putInOrder } from './features/restore/putInOrder';
import { causeOf } from './log';
import { optionsFrom } from './options';
import { createWriter } from './records/writer';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const options = optionsFrom(readSettings(process.env), path.join(__dirname, '..'));
  const { database, clock } = options;
  await migrate(database);
  const writer = createWriter(database, clock, { announce() {} });

  const all = await database.db.select().from(businesses);
  for (const { id } of all) await putInOrder(writer, id);
  console.log(
    `The devices of ${plural(all.length, 'business', 'businesses')} will sync again from the start.`,
  );

  for (const business of all.filter(({ paymentMode }) => paymentMode)) {
    try {
      const found = await findLostPayments({ ...options, writer }, business);
      console.log(`${business.slug}: ${plural(found, 'payment')} found again in Stripe.`);
    } catch (error) {
      await writer.inBusiness(business.id, { action: 'restore' }, (tx) =>
        tx.run(later('findLostPayments', {})),
      );
      console.warn(`${business.slug}: ${causeOf(error as Error).message}. The server will try again.`);
    }
  }
  await database.close();
}

main().catch((error: Error) => {
  console.error(
    `The restore is not finished. Put this right, and run the command again.\n${causeOf(error).message}`,
  );
  process.exit(1);
});
