import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

export function seededRandom(seed) {
  let draws = 0;
  const bytes = () => createHash('sha256').update(`${seed}/${draws++}`).digest();
  const fraction = () => bytes().readUInt32LE() / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    chance: (odds) => fraction() < odds,
    pick: (items) => items[below(items.length)],
    id: () => v4({ random: bytes() }),
  };
}
