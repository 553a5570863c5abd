/** What the tables need, and Drizzle's schema cannot say. */

/** For the search indexes. Both come with PostgreSQL, and a database's owner may add them. */
export const ADD_EXTENSIONS =
  'create extension if not exists pg_trgm; create extension if not exists btree_gin';

/**
 * A prepared statement keeps one plan for all businesses. Made for the average one, it may read a business whole to
 * find a row. Told that there is only one, PostgreSQL plans for the largest.
 */
export const PLAN_FOR_THE_LARGEST = `do $$ declare owned regclass; begin
  for owned in select attrelid from pg_attribute join pg_class on oid = attrelid
    where attname = 'business_id' and attoptions is null and relkind = 'r' and relnamespace = 'public'::regnamespace
  loop execute format('alter table %s alter business_id set (n_distinct = 1)', owned); end loop;
end $$`;
