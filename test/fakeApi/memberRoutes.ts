/** The routes of a business's members. Each handler gets its input, the member's context and the business. */
import { once } from 'node:events';
import { present } from '@/domain/access/present';
import { adminsOnly, sightOf } from '@/domain/access/roles';
import { brief } from '@/domain/assistant/briefing';
import { inviteCodeFrom, uniqueSlug } from '@/domain/business/codes';
import { detailOf } from '@/domain/history/details';
import { tell } from '@/domain/history/telling';
import { payUrl, sendInvoice } from '@/domain/invoices/sending';
import { KIND_RULES, listing } from '@/domain/kinds';
import { OPERATIONS } from '@/domain/operations';
import { workingDays } from '@/domain/records/kindRules';
import { perform } from '@/domain/records/operation';
import { matcher, runQuery } from '@/domain/records/query';
import { insert, notFound, update } from '@/domain/records/steps';
import { fold, searchFor } from '@/domain/text/search';
import { assistantEndpoints } from '@contracts/assistant';
import { businessEndpoints } from '@contracts/business';
import { historyEndpoints } from '@contracts/history';
import { invoiceEndpoints } from '@contracts/invoices';
import { KIND_NAMES } from '@contracts/kinds';
import { LIMITS } from '@contracts/limits';
import { listEndpoint, recordEndpoint } from '@contracts/lists';
import { mediaEndpoints } from '@contracts/media';
import { refusal } from '@contracts/refusal';
import { syncEndpoints } from '@contracts/sync';
import { noSuchFile } from './business';

function visible(kind, viewer, store) {
  if (!sightOf(kind, viewer.actor.role)) throw adminsOnly();
  return store.rowsFor(viewer, kind).filter(({ deleted }) => !deleted);
}

const list =
  (kind) =>
  ({ limit = LIMITS.defaultPage, after = 0, updatedSince, ...filters }, viewer, store) => {
    const { where, order, search } = listing(kind, filters, viewer);
    let rows = runQuery(visible(kind, viewer, store), { where, order });
    if (search) rows = rows.filter((row) => searchFor(search)(fold(KIND_RULES[kind].searchText(row))));
    if (updatedSince) {
      const gone = store.rowsFor(viewer, kind).filter(({ deleted }) => deleted);
      rows = runQuery([...rows, ...gone], {
        where: { updatedAt: { gt: updatedSince } },
        order: { by: 'updatedAt' },
      });
    }
    const end = Number(after) + limit;
    return { items: rows.slice(Number(after), end), next: end < rows.length ? String(end) : null };
  };

const one =
  (kind) =>
  ({ id }, viewer, store) => {
    const record = visible(kind, viewer, store).find((row) => row.id === id);
    if (!record) throw notFound(kind);
    return record;
  };

/** It keeps no log, so a record's history is its making, as it stands now. */
const history = (kind) => (input, viewer, store) => {
  const record = one(kind)(input, viewer, store);
  const { id, name } = viewer.actor;
  const made = { at: record.createdAt, memberId: id, details: [detailOf(kind, undefined, record).detail] };
  return { items: tell([made], new Map([[id, name]]), viewer), next: null };
};

const viewOf = ({ actor }) => `${actor.id}/${actor.role}`;

function sinceIn(cursor, viewer) {
  const [view, since] = cursor.split(' ');
  if (view !== viewOf(viewer)) throw refusal('stale_cursor', 'Sync again from the start.');
  return since;
}

function pull({ cursor }, viewer, store) {
  const since = cursor && sinceIn(cursor, viewer);
  const days = workingDays(viewer);
  const isWanted = (kind, row) =>
    since
      ? row.updatedAt > since
      : !row.deleted && (KIND_RULES[kind].workingSet?.(days) ?? [{}]).some((where) => matcher(where)(row));
  const rows = KIND_NAMES.map((kind) => [
    kind,
    store.rowsFor(viewer, kind).filter((row) => isWanted(kind, row)),
  ]);
  return {
    rows: Object.fromEntries(rows.filter(([, found]) => found.length > 0)),
    cursor: `${viewOf(viewer)} ${store.stamp()}`,
    more: false,
    ...(!since && { days: { from: days.from, to: days.to } }),
  };
}

async function wait({ cursor }, viewer, store, signal) {
  if (sinceIn(cursor, viewer) === store.stamp()) await once(store.changes, 'change', { signal });
  return { changed: true };
}

function download({ key }, viewer, store) {
  const holds = (kind) =>
    store
      .rowsFor(viewer, kind)
      .some((row) => !row.deleted && KIND_RULES[kind].files?.keys(row).includes(key));
  if (!KIND_NAMES.some(holds)) throw noSuchFile();
  return store.uploads.get(key).file;
}

function* answerPrompt({ prompt, customerId }, context) {
  const response = JSON.stringify(yield* brief(customerId, context));
  return yield* insert('assistantMessages', context.newId(), {
    memberId: context.actor.id,
    customerId: customerId ?? null,
    prompt,
    response,
  });
}

const writing = (stepsOf) => (input, context, store) => store.write(stepsOf(input, context));
const renewing = (fieldsOf) =>
  writing((_input, context) => update('businesses', context.business, fieldsOf(context)));

export const memberRoutes = [
  ...KIND_NAMES.flatMap((kind) => [
    [listEndpoint(kind), 'business:use', list(kind)],
    [recordEndpoint(kind), 'business:use', one(kind)],
  ]),
  ...Object.values(OPERATIONS).map((operation) => [
    operation.endpoint,
    operation.permission,
    writing((input, context) => perform(operation, input, context)),
  ]),
  ...Object.entries(historyEndpoints).map(([kind, endpoint]) => [endpoint, 'business:manage', history(kind)]),
  [syncEndpoints.pull, 'business:use', pull],
  [syncEndpoints.wait, 'business:use', wait],
  [mediaEndpoints.download, 'business:use', download],
  [
    businessEndpoints.read,
    'business:use',
    (_input, viewer) => present('businesses', viewer.business, viewer),
  ],
  [
    businessEndpoints.newSlug,
    'business:manage',
    renewing(({ business, newId }) => ({ slug: uniqueSlug(business.name, newId()) })),
  ],
  [
    businessEndpoints.newInviteCode,
    'team:manage',
    renewing(({ newId }) => ({ inviteCode: inviteCodeFrom(newId()) })),
  ],
  [
    invoiceEndpoints.send,
    'invoices:manage',
    ({ id }, context, store) => ({
      url: payUrl('https://crewlark.example', store.write(sendInvoice(id, context))),
    }),
  ],
  [assistantEndpoints.ask, 'assistant:ask', writing(answerPrompt)],
];
