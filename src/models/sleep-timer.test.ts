import { afterEach, expect, test, vi } from 'vitest';
import { getNextClockTimeMs } from './sleep-timer';

const SEVEN_AM_MINUTES = 7 * 60;

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['later the same day', '2027-01-10T01:00', 6],
  ['after midnight', '2027-01-10T23:00', 8],
  ['the next day when it is that time now', '2027-01-10T07:00', 24],
  ['across the start of daylight saving time', '2027-03-13T23:00', 7],
  ['across the end of daylight saving time', '2027-11-06T23:00', 9],
])('finds 7:00 AM %s', (_name, localTime, expectedHours) => {
  vi.stubEnv('TZ', 'America/New_York');
  const nowMs = new Date(localTime).getTime();

  expect(getNextClockTimeMs(SEVEN_AM_MINUTES, nowMs) - nowMs).toBe(expectedHours * 3_600_000);
});
