/** Searches everything that a test server stores. */
import { readdirSync } from 'node:fs';

/** Each table, the task queue's too, in which a row matches the regular expression, with what matched. */
export async function tracesOf(server, pattern) {
  const tables = await server.query(
    `select format('%I.%I', schemaname, tablename) as path, tablename as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const searches = tables.map(
    ({ path, name }) =>
      `select '${name}' as name, (regexp_matches(t::text, $1, 'gi'))[1] as found from ${path} t`,
  );
  const rows = await server.query(
    `select name, array_agg(distinct lower(found)) as found from (${searches.join(' union all ')}) s group by 1`,
    [pattern],
  );
  return Object.fromEntries(rows.map(({ name, found }) => [name, found]));
}

export const storedFiles = (server, { id }) =>
  readdirSync(server.surroundings.folder, { recursive: true }).filter((name) => name.includes(`${id}/`));
