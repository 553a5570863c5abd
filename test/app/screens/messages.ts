import { randomUUID } from 'node:crypto';

export const admin = [
  ['/settings/messages', 'An example, with made-up details.', 'Preview: Visit moved'],
  ['/customers/[id]/messages', 'No mail yet'],
  ['/messages', 'No mail yet'],
  ['/messages/[id]', 'This mail is not here'],
  ['/owed', 'Who owes what'],
  ['/owed/[id]', 'Statement'],
];

/** Only the server makes a mail, so there is none to open here. */
export async function addRecords({ customer }) {
  return { owed: customer, messages: { id: randomUUID() } };
}
