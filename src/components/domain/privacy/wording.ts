import { plural } from '@/domain/text/words';
import type { HeldPerson, Holdings } from '@contracts/erasure';

const STANDINGS = { customer: 'Customer', deleted: 'Deleted or merged', requester: 'Sent a request' };

export const whoTheyAre = ({ standing, email, phone, address }: HeldPerson): string =>
  [[STANDINGS[standing], email ?? phone].filter(Boolean).join(' · '), address].filter(Boolean).join('\n');

export function erasureInWords({ standing, counts }: Holdings): Record<'goes' | 'stays', (string | false)[]> {
  const { requests, jobs, files, comingJobs, draftInvoices, issuedInvoices } = counts;
  const customer = standing !== 'requester';
  return {
    goes: [
      customer
        ? 'Their name, phone, email, addresses, access notes and your notes'
        : 'Their name, phone, email and address',
      requests > 0 && plural(requests, 'booking request'),
      files > 0 && plural(files, 'photo or document', 'photos and documents'),
      jobs > 0 && `The title, address, checklist and notes of ${plural(jobs, 'job')}`,
      comingJobs > 0 && `${plural(comingJobs, 'visit')} still to come, which will be cancelled`,
      draftInvoices > 0 && `${plural(draftInvoices, 'draft invoice')}, which will be voided`,
      'Your copies of mail to or about them, and what the assistant wrote of them',
    ],
    stays: [
      issuedInvoices > 0 &&
        `${plural(issuedInvoices, 'invoice')} as issued, with their name and contact details, and the payments`,
      jobs > 0 && 'The dates, prices and hours of their jobs, under “Deleted customer”',
      'Mail that has been delivered, and files that you have exported',
    ],
  };
}
