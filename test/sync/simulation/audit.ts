/** What must hold once the faults are over. Each function lists what does not. */
import { isDeepStrictEqual } from 'node:util';
import { sightOf } from '@/domain/access/roles';
import { asOf, KIND_RULES } from '@/domain/kinds';
import { workingDays } from '@/domain/records/kindRules';
import { matcher } from '@/domain/records/query';
import { heldUpBy, operationOf } from '@/stores/outbox';
import { KIND_NAMES } from '@contracts/kinds';

/** PostgreSQL itself notes each committed transaction that ran a key's work, and each that changed records. */
export const WITNESS = `
  create table witnessed (transaction bigint default txid_current(), key text, action text);
  create function witness() returns trigger language plpgsql as $$ begin
    insert into witnessed (key, action)
      values (to_jsonb(new) ->> 'key', to_jsonb(new) ->> 'action');
    return null;
  end $$;
  create trigger witness after insert on receipts for each row execute function witness();
  create trigger witness after insert on activity for each row
    when (new.member_id is not null) execute function witness();`;

/** The refused changes, and those that wait for one. */
export const inFrontOfPerson = (queue) =>
  queue.filter(({ refused }) => refused).flatMap((change) => [change, ...heldUpBy(change, queue)]);

export async function notExactlyOnce({ query, made, discarded, count }, players) {
  const transactions = await query(
    'select max(key) as key, max(action) as action from witnessed group by transaction',
  );
  const runs = new Map();
  for (const { key } of transactions) runs.set(key, (runs.get(key) ?? 0) + 1);
  const shown = new Set(players.flatMap(({ app }) => inFrontOfPerson(app().queue())).map(({ id }) => id));
  const faults = transactions.filter(({ key }) => !key).map(({ action }) => `${action} ran without its key`);

  for (const [id, change] of made) {
    const times = runs.get(id) ?? 0;
    const fate =
      times > 0 ? 'applied once' : shown.has(id) ? 'shown as refused or waiting for one' : 'discarded';
    count(fate);
    if (times > 1) faults.push(`${change.operation} ${id} was applied ${times} times`);
    else if (times === 1 && change.refused)
      faults.push(`${change.operation} ${id} was applied, yet shown as refused`);
    else if (times === 0 && operationOf(change).clock) faults.push(`${change.operation} ${id} never arrived`);
    else if (fate === 'discarded' && !discarded.has(id)) faults.push(`${change.operation} ${id} was lost`);
  }
  return { faults, applied: [...made.values()].filter(({ id }) => runs.has(id)) };
}

/** Whatever became of their jobs and entries, every clocked time is in an entry, its edits or a claim. */
export async function vanishedTimes({ query }, admin, applied) {
  // The edits of a removed entry are in no list, only in the words of its history.
  const removed = await query(
    'select id, edits from time_entries where business_id = $1 and deleted_at is not null',
    [admin.business.id],
  );
  const claims = await admin.list('timeClaims');
  const about = new Map();
  for (const record of [...(await admin.list('timeEntries')), ...claims, ...removed]) {
    for (const id of [record.id, record.entryId])
      if (id) about.set(id, about.get(id) + JSON.stringify(record));
  }
  return applied
    .filter((change) => operationOf(change).clock)
    .map(({ input }) => input)
    .filter(
      ({ id, at }) =>
        !about.get(id)?.includes(at.slice(0, 16)) && !claims.some(({ clockOut }) => clockOut === at),
    )
    .map(({ id, at }) => `the time ${at} of entry ${id} has vanished`);
}

/** Every file of an applied change came to be held by a record, and no cleaner's photo was ever turned away. */
export async function vanishedFiles({ query, turnedAway }, businessId, applied) {
  const everHeld = await query(
    `select id from media where business_id = $1 and released_at is not null
      union select media_id from attachments where business_id = $1`,
    [businessId],
  );
  const held = new Set(everHeld.map(({ id }) => id));
  const missing = applied.flatMap(({ files }) => files).filter((key) => !held.has(key));
  return [...missing, ...turnedAway].map((key) => `the file ${key} did not reach the admin`);
}

export async function disagreements({ person, app }) {
  const { member, business } = person;
  const occasion = { business, now: new Date().toISOString() };
  const { tables } = app().workspace.records.getState();
  const faults = [];
  for (const kind of KIND_NAMES) {
    const records = sightOf(kind, member.role) ? await person.list(kind) : [];
    const truth = new Map(records.map((record) => [record.id, asOf(kind, record, occasion)]));
    const workingSet = (KIND_RULES[kind].workingSet?.(workingDays(occasion)) ?? [{}]).map(matcher);
    const due = records.filter((record) => workingSet.some((holds) => holds(record)));
    for (const id of new Set([...tables[kind].keys(), ...due.map((record) => record.id)])) {
      const held = tables[kind].get(id);
      if (!isDeepStrictEqual(held && asOf(kind, held, occasion), truth.get(id)))
        faults.push(
          `${member.name} holds ${kind} ${JSON.stringify(held)}, not ${JSON.stringify(truth.get(id))}`,
        );
    }
  }
  return faults;
}
