/**
 * What people do. Each file in moves/ exports `moves(tools)`, which gives for each of its operations how often
 * it is done, and how to make its input from what the device shows: `{ deleteJob: [2, () => idOf('jobs')] }`.
 */
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { may } from '@/domain/access/roles';
import { addMs, HOUR_MS, MINUTE_MS } from '@/domain/calendar/days';
import { OPERATIONS } from '@/domain/operations';
import { patchBetween } from '@/domain/records/patch';
import { runQuery } from '@/domain/records/query';

const AREAS = readdirSync(path.join(__dirname, 'moves')).map((file) =>
  createRequire(__filename)(`./moves/${file}`),
);

/** People work on a few old records and a few new ones, so that they get in each other's way. */
const IN_PLAY = 4;

export class NothingToDo extends Error {}

export function movesOf({ app, device, dice, member, photo }) {
  const { between, chance, pick } = dice;
  const now = () => new Date(Date.now() + device.clockErrorMs).toISOString();
  const word = (what) => `${what} ${between(1, 1e6)}`;
  const edit = (record, fields) => ({ id: record.id, ...patchBetween(record, fields, ['start', 'end']) });
  const photos = (most) => Array.from({ length: between(1, most) }, () => device.pick(photo));

  function some(items) {
    if (items.length === 0) throw new NothingToDo();
    return pick(items);
  }
  const any = (kind, where = {}) =>
    some(
      runQuery(app.shown(kind), {
        where,
        order: { by: 'createdAt', descending: chance(0.4) },
        limit: IN_PLAY,
      }),
    );
  const idOf = (kind, where = {}) => ({ id: any(kind, where).id });
  const crew = () =>
    app
      .shown('members')
      .filter(({ active, userId }) => active && chance(userId ? 0.6 : 0.2))
      .map(({ id }) => id);

  function span(first, last, fromHours, toHours) {
    const begins = addMs(new Date().toISOString(), between(fromHours, toHours) * HOUR_MS);
    return { [first]: begins, [last]: addMs(begins, between(30, 240) * MINUTE_MS) };
  }
  const withAny = (kind, where, make) => () => make(any(kind, where));

  const tools = { app, member, dice, now, word, edit, photos, some, any, idOf, withAny, crew, span };
  const moves = Object.assign({}, ...AREAS.map((area) => area.moves(tools)));
  const allowed = Object.entries(moves).flatMap(([name, [often]]) =>
    may(member, OPERATIONS[name].permission) ? Array(often).fill(name) : [],
  );
  return { any, nextName: () => pick(allowed), inputFor: (name) => moves[name][1]() };
}
