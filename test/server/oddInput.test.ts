import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faker } from '@faker-js/faker/locale/en';
import { serverForTests } from '../support/server';
import { fullBusiness, routes } from './fullBusiness';

const server = serverForTests();
const CALLS_A_ROUTE = Number(process.env.CALLS ?? 5);
const any = faker.helpers.arrayElement;
const chance = (probability) => faker.datatype.boolean(probability);

const NONSENSE = [
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  'a\0',
  '\ud800',
  '2027-02-30',
  'constructor',
  [],
  [null],
  {},
  'x'.repeat(6_000),
];
const DAYS = ['1900-01-01', '2027-01-04', '2027-01-31', '2027-03-14', '2028-02-29', '2999-12-31'];
const WORDS = ['Clean', "'; --", '=1+1', '<b>%_\\', '09:00', 'a@example.com', '202 555 0143', '𝕏\n\u202e'];

/** Mostly what the schema allows, at its edges, so that it gets past validation. Now and then, nonsense. */
function oddValue(schema, name, idsFor) {
  if (name && chance(0.06)) return any(NONSENSE);
  const {
    anyOf,
    enum: options,
    type,
    format,
    properties = {},
    required = [],
    minimum = 0,
    maximum = 1,
  } = schema;
  if (anyOf) return oddValue(any(anyOf), name, idsFor);
  if (options) return any(options);
  if (format === 'uuid') return idsFor(name);
  if (format === 'date') return any(DAYS);
  if (format === 'date-time')
    return any(DAYS) + any(['T00:00:00+14:00', 'T09:00:00Z', 'T23:59:59.999-12:00']);
  const makers = {
    object: () =>
      Object.fromEntries(
        Object.entries(properties)
          .filter(([field]) => required.includes(field) || chance(0.3))
          .map(([field, part]) => [field, oddValue(part, field, idsFor)]),
      ),
    array: () => Array.from({ length: any([0, 1, 1, 2]) }, () => oddValue(schema.items ?? {}, name, idsFor)),
    integer: () => any([minimum, 1, 100, maximum]),
    number: () => any([minimum, 0.001, 1, maximum]),
    boolean: () => chance(0.5),
    string: () => any(WORDS),
  };
  return makers[type]?.() ?? null;
}

test('odd input to any route is answered or refused, and never breaks the server', async () => {
  faker.seed(Number(process.env.SEED ?? 2027));
  const { owner, call } = await fullBusiness(server);
  const { paths } = await owner.get('/openapi.json');
  const { rows } = await owner.get('/sync');
  function idsFor(field) {
    const kind = /assignee|member|standIn/i.test(field) ? 'members' : field.replace(/Ids?$/, 's');
    return rows[kind] ? any(rows[kind]).id : faker.string.uuid();
  }

  const broken = [];
  for (const { method, path, name } of routes.filter((route) => route.path !== '/auth/sign-in')) {
    const { requestBody, parameters = [] } = paths[path][method.toLowerCase()];
    const inQuery = parameters.filter((parameter) => parameter.in === 'query');
    const schema = requestBody?.content['application/json']?.schema ?? {
      type: 'object',
      properties: Object.fromEntries(inQuery.map((parameter) => [parameter.name, parameter.schema])),
      required: inQuery.filter(({ required }) => required).map((parameter) => parameter.name),
    };
    for (let count = 0; count < CALLS_A_ROUTE && (requestBody || inQuery.length > 0); count++) {
      const body = oddValue(schema, '', idsFor);
      const { status } = await call(owner, { method, path, body, query: new URLSearchParams(body) });
      if (status >= 500) broken.push(`${name} ${JSON.stringify(body).slice(0, 300)}`);
    }
  }
  assert.deepEqual(broken, []);
});
