/** Loading the server takes longer than most files' tests, so `npm test` runs them in three processes in all. */
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const SHARDS = 3;

export function runShard(shard) {
  const files = readdirSync(`${__dirname}/..`, { recursive: true }).filter((file) =>
    file.endsWith('.test.ts'),
  );
  for (const file of files.sort().filter((_, index) => index % SHARDS === shard)) {
    describe(file, () => void module.require(`../${file}`));
  }
}
