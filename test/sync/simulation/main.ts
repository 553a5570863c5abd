/** A long run: `tsx test/sync/simulation/main.ts [changes] [first seed]`, with a new business for each seed. */
import { openSimulation } from '.';

const CHANGES_A_BUSINESS = 2_000;

async function main(changes, firstSeed) {
  const simulation = await openSimulation();
  try {
    for (let left = changes, seed = firstSeed; left > 0; left -= CHANGES_A_BUSINESS, seed++) {
      const faults = await simulation.play({ seed, changes: Math.min(left, CHANGES_A_BUSINESS) });
      const applied = simulation.tally['applied once'];
      console.log(
        [
          `Seed ${seed}: ${faults.length} faults; ${applied} changes applied so far`,
          ...faults.slice(0, 10),
        ].join('\n  '),
      );
      if (faults.length > 0) process.exitCode = 1;
    }
    console.table(simulation.tally);
  } finally {
    await simulation.close();
  }
}

void main(Number(process.argv[2] ?? 100_000), Number(process.argv[3] ?? 1));
