import { dayOf } from '@/domain/calendar/days';
import { formatFor } from '@/domain/text/format';
import type { Business } from '@contracts/business';
import { getRecord } from '../../records/select';
import type { Feature } from '../../services';

type Notice = Record<'businessId' | 'id' | 'to' | 'lastKept' | 'nextInvoice', string>;

function noticeText(business: Business, { lastKept, nextInvoice }: Notice): string {
  const { date, time } = formatFor(business);
  return `Crewlark has been restored from a backup. The last change that it holds for ${business.name} was made on ${date(dayOf(lastKept, business.timeZone))} at ${time(lastKept)}.

These come back by themselves:
- Clocked hours, when each person next opens Crewlark on the device that they clocked on. Wait for that before you approve payroll.
- Card payments, refunds and disputes, from Stripe. If you have connected Stripe or changed its key since then, paste the key again under Settings, Payments.

Please do again whatever else you did after that time. Above all:
- Remove anyone you had removed from the team, sign out any lost device, and erase any customer you had erased.
- Enter cash, cheques and transfers, so that nobody is reminded of an invoice that they have paid.
- Approve any payroll that you have already paid, so that it is not paid twice.
- Make and send any unpaid invoice that is missing. Its old link no longer works.

Your next invoice is ${nextInvoice}, so that no number is used twice. Your team has a new invite code.
`;
}

export const restoreFeature: Feature = {
  tasks: ({ database, mail }) => ({
    async mailRestoreNotice(notice: Notice) {
      const { businessId, id, to } = notice;
      const business = await getRecord({ db: database.db, businessId }, 'businesses', businessId);
      if (!business) return;
      const subject = 'Crewlark was restored from a backup: what to check';
      await mail.send({ id, to, subject, text: noticeText(business, notice) });
    },
  }),
};
