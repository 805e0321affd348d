/** Usage: npm run soak -- [--hours 13] [--seed 1] */
import { parseArgs } from 'node:util';
import type { Scene } from './audio/scene';
import { HEAVIEST_SCENE, PLAIN_SCENE } from './benchmark/scenes';
import { withHostDriver } from './native/host-compiler';
import { runMain } from './run-main';
import { checkSoakRun, hasPassed } from './soak/soak-checks';
import { runSoak } from './soak/soak-runner';

const { values: options } = parseArgs({
  // A signed 32-bit frame counter would overflow after 12.4 hours.
  options: { hours: { type: 'string', default: '13' }, seed: { type: 'string', default: '1' } },
});

function parsePositiveInteger(name: keyof typeof options): number {
  const value = Number(options[name]);
  if (Number.isInteger(value) && value > 0 && value < 2 ** 31) return value;
  throw new RangeError(`--${name} must be a positive 32-bit integer, not "${options[name]}".`);
}

async function runSoakTest(driverPath: string, name: string, scene: Scene, hours: number, seed: number): Promise<void> {
  const checks = checkSoakRun(await runSoak(driverPath, { scene, seed, periodCount: hours, periodMinutes: 60 }));
  console.log(`\n${name}, ${hours} h, seed ${seed}`);
  for (const check of checks) {
    const [value, maximum] = [check.value, check.maximum].map((number) => Number(number.toPrecision(3)));
    console.log(`  ${hasPassed(check) ? 'pass' : 'FAIL'}  ${check.name}: ${value} (at most ${maximum})`);
  }
  if (!checks.every(hasPassed)) process.exitCode = 1;
}

runMain(async () => {
  const hours = parsePositiveInteger('hours');
  const seed = parsePositiveInteger('seed');
  console.log(`Rendering ${hours} h of two scenes, which takes a few minutes per hour.`);
  await withHostDriver((driverPath) =>
    Promise.all([
      runSoakTest(driverPath, 'Plain noise node', PLAIN_SCENE, hours, seed),
      runSoakTest(driverPath, 'Heaviest scene', HEAVIEST_SCENE, hours, seed),
    ]),
  );
});
