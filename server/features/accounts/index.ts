/** A person's account, and becoming a member: by creating a business or by joining one. */
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { present } from '@/domain/access/present';
import { plainSlug } from '@/domain/business/codes';
import { foundBusiness } from '@/domain/business/founding';
import { joinTeam } from '@/domain/members/joining';
import { accountEndpoints, type Identity } from '@contracts/accounts';
import { fieldRefusal, type Refusal, refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import type { Db } from '../../db/database';
import { hourlyLimit, networkOf } from '../../http/hourlyLimit';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { claimSlug } from '../business/slugs';
import { businesses } from '../business/tables';
import { members } from '../members/tables';
import { deleteAccount, eraseEmail } from './deletion';
import { serveSessions } from './sessionRoutes';
import { browserName, type Caller, callerFinder, endSession, startSession } from './sessions';
import { mailCode, spendCode } from './signInCodes';

const limitJoining = hourlyLimit(20, 'tries of an invite code');

const unknownInvite = (): Refusal =>
  fieldRefusal(
    'inviteCode',
    'That invite code is not active. Ask your admin for the current one.',
    'not_found',
  );

const identityOf = ({ member, business }: Caller, now: Instant): Identity => ({
  member,
  business: member && business && present('businesses', business, { actor: member, business, now }),
});

/** Asked inside the write, so that a repeat of the request that made them a member is still answered. */
async function requireNewcomer(db: Db, userId: string): Promise<void> {
  if (await db.$count(members, and(eq(members.userId, userId), members.active))) {
    throw refusal('already_member', 'You already belong to a business.');
  }
}

export const accountsFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const {
      database: { db },
      writer,
    } = services;
    const findCaller = callerFinder(db);

    serve(accountEndpoints.signIn, 'anyone', async ({ email, code, device }, { request, reply, now }) => {
      if (code === undefined) {
        await mailCode(services, email, networkOf(request));
        reply.code(202);
        return {};
      }
      await spendCode(services, email, code);
      const token = await startSession(db, email, now, device || browserName(request.headers['user-agent']));
      return { token, ...identityOf((await findCaller(token, now))!, now) };
    });

    serve(accountEndpoints.me, 'person', (_input, { caller, now }) => identityOf(caller, now));

    serve(accountEndpoints.signOut, 'person', async (_input, { caller }) => {
      await endSession(db, caller);
      return null;
    });

    serveSessions(serve, services);

    serve(accountEndpoints.remove, 'person', async ({ email }, call) => {
      if (email !== call.caller.email) throw fieldRefusal('email', 'Type the email that you signed in with.');
      await deleteAccount(services, call);
      return null;
    });

    serve(accountEndpoints.createBusiness, 'person', (input, call) =>
      writer.founding(call, async (tx) => {
        await requireNewcomer(tx.db, call.caller.userId);
        const slug = await claimSlug(tx.db, input.name, plainSlug(input.name));
        return tx.run(
          foundBusiness(input, { id: tx.businessId, slug, owner: call.caller, newId: randomUUID }),
        );
      }),
    );

    serve(accountEndpoints.join, 'person', async ({ inviteCode, name }, call) => {
      const { caller } = call;
      if (!caller.member) await limitJoining(db, caller.userId);
      const [inviting] = caller.business
        ? [caller.business]
        : await db.select().from(businesses).where(eq(businesses.inviteCode, inviteCode));
      if (!inviting) throw unknownInvite();
      return writer.inBusiness(inviting.id, call, async (tx, context) => {
        await requireNewcomer(tx.db, caller.userId);
        if (context.business.inviteCode !== inviteCode) throw unknownInvite();
        const actor = await tx.run(joinTeam(caller, name, context));
        return { member: actor, business: present('businesses', context.business, { ...context, actor }) };
      });
    });
  },
  tasks: ({ database }) => ({ eraseEmail: (payload) => eraseEmail(database.db, payload) }),
};
