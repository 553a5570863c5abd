/** The lists in screens/, which Jest walks as a phone and Playwright as a browser. */
import { readdirSync } from 'node:fs';

const areas = readdirSync(`${__dirname}/screens`).map((file) => module.require(`./screens/${file}`));

/** `signedOut`, `admin` or `staff`, or `phonesOnly` for those of them that a browser lacks. */
export const screensFor = (list) => areas.flatMap((area) => area[list] ?? []);

/** Fills a seeded business. Answers with the record that `[id]` stands for, by the part of the path before it. */
export async function addRecords(business) {
  const records = {};
  for (const area of areas) Object.assign(records, await area.addRecords?.(business));
  return records;
}

export const addressOf = (route, records) =>
  route
    .replace(/([\w-]+)\/\[id\]/, (_, name) => `${name}/${records[name].id}`)
    .replace('[customerId]', () => records.customers.id)
    .replace('[kind]', 'unassigned');
