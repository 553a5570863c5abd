import { readdirSync } from 'node:fs';
import { addJob } from '../support/callers';
import { samplePhoto, upload } from '../support/files';

/** Each file holds an area's rules, and may add the records that its routes need. */
const areas = readdirSync(`${__dirname}/routeRules`).map((file) => module.require(`./routeRules/${file}`));
const rules = areas.flatMap((area) => Object.entries(area.default));

export const routes = rules.flatMap(([rule, entries]) =>
  Object.entries(entries).flatMap(([entry, body]) => {
    const [methods, path] = entry.split(' ');
    return methods.split(',').map((method) => ({ rule, method, path, body, name: `${method} ${path}` }));
  }),
);

/** A business with a record of every kind. All that one cleaner should not see says HIDDEN, or costs 7,777.77. */
export async function fullBusiness(server) {
  const owner = await server.newOwner();
  const colleague = await server.newMember(owner, { hourlyWageMinor: 777777 });
  const key = await upload(owner, samplePhoto());
  const { id: customerId } = await owner.post('/customers', { name: 'HIDDEN', address: 'HIDDEN' });
  const job = await addJob(owner, {
    customerId,
    title: 'HIDDEN',
    assigneeIds: [colleague.member.id],
    attachmentKeys: [key],
  });
  await owner.post('/requests', { name: 'HIDDEN', phone: '202 555 0143' });
  await owner.post('/documents', { title: 'HIDDEN', fileKey: key, jobId: job.id, showToCrew: true });
  await colleague.post('/time-entries/clock-in', { jobId: job.id });
  await colleague.post('/time-claims', {
    clockIn: '2027-01-04T14:00:00Z',
    clockOut: '2027-01-04T15:00:00Z',
    reason: 'HIDDEN',
  });
  const invoice = await owner.post('/invoices', {
    customerId,
    dueDate: '2027-01-04',
    lines: [{ description: 'HIDDEN', qty: 1, unitPriceMinor: 777777 }],
  });
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 100, note: 'HIDDEN' });
  await owner.post('/assistant', { prompt: 'HIDDEN' });
  for (const { addRecords } of areas)
    await addRecords?.({ server, owner, colleague, customerId, job, invoice });

  /** Calls a route with this business's records in its path. */
  async function call(caller, { method, path, body }) {
    const [list, rest] = path.split('/{id}');
    const id =
      rest === undefined || list.startsWith('/public')
        ? owner.business.id
        : (await owner.get(list)).items[0]?.id;
    if (!id && caller !== owner) throw new Error(`No record was added for ${list}.`);
    const values = { id, key, slug: owner.business.slug, token: invoice.publicToken };
    const filled = (text) => text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
    const answer = await (method === 'GET'
      ? caller.send(method, `${filled(path)}?from=2027-01-01&to=2027-12-31`)
      : caller.send(method, filled(path), filled(JSON.stringify(body))));
    return {
      status: answer.status,
      text: Buffer.isBuffer(answer.body) ? String(answer.body) : JSON.stringify(answer.body),
    };
  }
  const writes = () =>
    server.query('select action from activity where business_id = $1 order by at', [owner.business.id]);
  return { owner, call, writes };
}
