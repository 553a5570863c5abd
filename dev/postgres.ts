/** The PostgreSQL server that development, the tests and the benchmark use. */
import { randomBytes } from 'node:crypto';
import dotenv from 'dotenv';
import pg from 'pg';

/** Never DATABASE_URL, and nothing else from `.env`: those may be production's. */
export const databaseUrl =
  process.env.DEV_DATABASE_URL ||
  dotenv.config({ quiet: true, processEnv: {} }).parsed?.DEV_DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/crewlark_dev';

const NO_SUCH_DATABASE = '3D000';

const urlOf = (name: string): string => Object.assign(new URL(databaseUrl), { pathname: name }).href;

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function explain(error: NodeJS.ErrnoException): never {
  throw new Error(
    `PostgreSQL did not let us in (${error.message || error.code}).\n` +
      'Start PostgreSQL 15 or later, or set DEV_DATABASE_URL in .env, like postgres://user:password@localhost:5432/crewlark_dev',
  );
}

const createDatabase = (name: string): Promise<void> =>
  runOn(
    urlOf('postgres'),
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  ).catch(explain);

export async function ensureDatabase(): Promise<void> {
  await runOn(databaseUrl, 'select 1').catch((error: NodeJS.ErrnoException) =>
    error.code === NO_SUCH_DATABASE
      ? createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
      : explain(error),
  );
}

/** A new, empty database on the same server. */
export async function scratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `crewlark_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: urlOf(name), drop: () => runOn(urlOf('postgres'), `drop database ${name} with (force)`) };
}
