/** Gives an empty database a believable business around today's date. One that is there is left as it is. */
import { eq } from 'drizzle-orm';
import { addDays, addMs, DAY_MS, dayOf, deviceZone, HOUR_MS } from '@/domain/calendar/days';
import { fold } from '@/domain/text/search';
import { accountEndpoints } from '@contracts/accounts';
import { type Business, businessEndpoints } from '@contracts/business';
import { customerEndpoints } from '@contracts/customers';
import { documentEndpoints } from '@contracts/documents';
import { memberEndpoints } from '@contracts/members';
import { requestEndpoints } from '@contracts/requests';
import type { Instant } from '@contracts/stored';
import { createApp } from '@server/app';
import { stamps } from '@server/db/tables';
import { startSession } from '@server/features/accounts/sessions';
import type { AppOptions } from '@server/services';
import { leaveLooseEnds, runPayroll, turnOnMail } from './office';
import { DEMO_CREW, DEMO_CUSTOMERS, DEMO_OWNER, DEMO_REQUESTS } from './people';
import { drawRoom } from './pictures';
import { addRoutine } from './routine';
import { type Actor, actorWith, createStage, type Stage } from './stage';
import { bookVisits, type Cast } from './visits';

const DAYS_OF_HISTORY = 18;
const DAYS_BOOKED = 14;
/** Its name until the seed has run to its end, so that one which was interrupted begins again. */
const UNFINISHED = '(Harbor Shine)';

async function playHistory(
  owner: Actor,
  signIn: (email: string) => Promise<Actor>,
  stage: Stage,
  now: Instant,
): Promise<Business> {
  // This computer's zone, so that the demo's working day is the developer's.
  const timeZone = deviceZone();
  const today = dayOf(now, timeZone);
  const { business } = await owner.call(accountEndpoints.createBusiness, {
    name: UNFINISHED,
    ownerName: DEMO_OWNER.name,
    currency: 'USD',
    country: 'US',
    serviceTypes: [],
    defaultTaxRate: 8.25,
    timeZone,
  });
  await owner.call(businessEndpoints.update, {
    address: '88 Quay St, Port Alder, TX',
    phone: '(361) 555-0100',
    replyToEmail: 'hello@harborshine.example',
    paymentTermsDays: 7,
    paymentInstructions: 'Checks are payable to Harbor Shine Cleaning.',
  });

  const cast: Cast = { stage, timeZone, today, owner, crew: [], customerIds: [], finished: [] };
  for (const person of DEMO_CREW) {
    const { id } = await owner.call(memberEndpoints.create, person);
    const cleaner = await signIn(person.email);
    await cleaner.call(accountEndpoints.join, { inviteCode: business.inviteCode!, name: person.name });
    cast.crew.push({ ...cleaner, id });
  }
  for (const [index, { name, street, billing, byPost }] of DEMO_CUSTOMERS.entries()) {
    const contact = {
      email: byPost ? null : `${fold(name).replace(/ /g, '.')}@example.com`,
      phone: `(361) 555-01${10 + index}`,
    };
    const { id } = await owner.call(customerEndpoints.create, {
      name,
      ...contact,
      address: `${street}, Port Alder`,
    });
    if (billing) await owner.call(customerEndpoints.update, { id, billing });
    cast.customerIds.push(id);
  }

  const photo = async (wall: string): Promise<string> =>
    owner.upload(await drawRoom({ wall }).jpeg().toBuffer());
  await owner.call(documentEndpoints.create, {
    title: 'Living room, as Helen likes it',
    fileKey: await photo('#f2e6d9'),
    customerId: cast.customerIds[0],
  });
  for (const [index, request] of DEMO_REQUESTS.entries()) {
    stage.at(addMs(now, -(1 + index * 5) * HOUR_MS), async () => {
      const photoKeys = index === 0 ? [await photo('#d9e8f2'), await photo('#e4f2d9')] : [];
      await owner.call(requestEndpoints.create, {
        ...request,
        preferredDate: addDays(today, 3 + index),
        photoKeys,
      });
    });
  }

  await addRoutine(cast, addDays(today, DAYS_BOOKED + 1));
  await bookVisits(cast, { from: addDays(today, -DAYS_OF_HISTORY), to: addDays(today, DAYS_BOOKED) });
  await runPayroll(cast, addDays(today, -DAYS_OF_HISTORY));
  turnOnMail(cast, now);
  leaveLooseEnds(cast, now);
  await stage.play();
  return owner.call(businessEndpoints.update, { name: 'Harbor Shine Cleaning' });
}

export async function seedDemo(options: AppOptions): Promise<Business> {
  const now = options.clock();
  const stage = createStage(addMs(now, -(DAYS_OF_HISTORY + 2) * DAY_MS), options.clock);
  const app = await createApp({ ...options, clock: stage.clock });
  const signIn = async (email: string): Promise<Actor> =>
    actorWith(app, await startSession(options.database.db, email, now));
  try {
    const owner = await signIn(DEMO_OWNER.email);
    const { business } = await owner.call(accountEndpoints.me, {});
    if (business && business.name !== UNFINISHED) return business;
    if (business) await options.database.db.delete(stamps).where(eq(stamps.businessId, business.id));
    return await playHistory(owner, signIn, stage, now);
  } finally {
    await app.close();
  }
}
