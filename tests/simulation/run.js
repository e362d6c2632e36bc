// Usage: node tests/simulation/run.js [COUNT] [FIRST_SEED]
import { simulate } from './simulate.js';

const [count = 100, first = 1] = process.argv.slice(2).map(Number);
let punches = 0;
for (let seed = first; seed < first + count; seed++) {
  punches += await simulate(seed).catch((error) => {
    console.error(`Seed ${seed} failed`);
    throw error;
  });
}
console.log(`${count} seeds converged, with all ${punches} punches kept`);
