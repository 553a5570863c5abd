import { hash } from 'node:crypto';

/** Random choices that follow from a seed. */
export function diceFrom(seed) {
  let throws = 0;
  const fraction = () => hash('md5', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
