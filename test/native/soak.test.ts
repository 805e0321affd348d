import { beforeAll, expect, test } from 'vitest';
import { HEAVIEST_SCENE, PLAIN_SCENE } from '../../scripts/benchmark/scenes';
import { compileHost } from '../../scripts/native/host-compiler';
import { checkSoakRun, hasPassed } from '../../scripts/soak/soak-checks';
import { runSoak } from '../../scripts/soak/soak-runner';
import { createTestDirectory } from './support/builds';

const directory = await createTestDirectory();

let driverPath: string;
beforeAll(async () => {
  driverPath = await compileHost(directory);
});

// The heaviest scene's loudness varies from minute to minute by design, so only the full run compares its periods.
test.each([
  { name: 'a plain noise node', scene: PLAIN_SCENE, periodCount: 3, periodMinutes: 2 },
  { name: 'the heaviest scene', scene: HEAVIEST_SCENE, periodCount: 1, periodMinutes: 6 },
])('$name plays six minutes without a defect', async (options) => {
  const checks = checkSoakRun(await runSoak(driverPath, { ...options, seed: 1 }));

  const untimedChecks = checks.filter((check) => check.name !== 'slowdown');
  expect(untimedChecks.filter((check) => !hasPassed(check))).toEqual([]);
});
