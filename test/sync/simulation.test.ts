import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openSimulation } from './simulation';

const seed = Number(process.env.SEED ?? 2027);
let simulation;
before(async () => (simulation = await openSimulation()));
after(() => simulation.close());

test('through every fault, each change is applied once or stays in sight, and all devices agree', async () => {
  assert.deepEqual(await simulation.play({ seed, changes: 700 }), []);
  assert.ok(simulation.tally['applied once'] > 500);
});

test('the simulation fails against a server that forgets its idempotency keys', async () => {
  await simulation.query(`
    create function forget() returns trigger language plpgsql as $$ begin
      delete from receipts where scope = new.scope and key = new.key;
      return null;
    end $$;
    create constraint trigger forget after insert on receipts initially deferred
      for each row execute function forget()`);
  const faults = await simulation.play({ seed, changes: 200 });
  assert.match(faults.join('\n'), /was applied \d times/);
});
