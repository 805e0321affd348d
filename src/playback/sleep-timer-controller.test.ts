import { describe, expect, test, vi } from 'vitest';
import { getRemainingSeconds } from '@/models/sleep-timer';
import { AUDIBLE_LEVEL_DB, flushCommands, startPlayingRuntime } from '../../test/support/start-host-runtime';
import { restartRuntime } from '../../test/support/start-runtime';

const QUARTER_HOUR = { kind: 'duration', durationMinutes: 15, fadeMinutes: 1 };
/** Ends 59 s after `startPlayingRuntime`, so its fade begins at once. */
const UNTIL_11_01_PM = { kind: 'clockTime', clockMinutes: 23 * 60 + 1, fadeMinutes: 30 };
const UNTIL_7_AM = { kind: 'clockTime', clockMinutes: 7 * 60, fadeMinutes: 1 };

async function startTimerRuntime(choice) {
  const app = await startPlayingRuntime();
  app.playback.startSleepTimer(choice);
  return { ...app, getDisplayedSeconds: () => getRemainingSeconds(app.getPlaybackState().timer, Date.now()) };
}

/** Renders with JavaScript frozen until the host stops. Returns the level of each `stepSeconds`. */
function renderUntilStopped(app, stepSeconds) {
  const levelsDb = [];
  while (app.getDeviceState().isRunning && levelsDb.length * stepSeconds < 1000) {
    levelsDb.push(app.renderLevelDb(stepSeconds));
  }
  return levelsDb;
}

describe('with JavaScript frozen', () => {
  test.each([
    [QUARTER_HOUR, 900],
    [UNTIL_11_01_PM, 59],
  ])('ends $kind within 1 s of its target and releases the host', async (choice, expectedSeconds) => {
    const app = await startTimerRuntime(choice);
    const playedSeconds = renderUntilStopped(app, 0.2).length * 0.2;

    expect(playedSeconds).toBeCloseTo(expectedSeconds, 0);
    expect(app.getDeviceState().isIntended).toBe(false);
  });

  test('fades in equal dB steps from the full level', async () => {
    const app = await startPlayingRuntime();
    const fullLevelDb = app.renderLevelDb(9);
    app.playback.startSleepTimer(UNTIL_11_01_PM);

    // The fade covers 50 dB in the remaining 50 s.
    for (let second = 1; second < 50; second += 2) {
      expect(Math.abs(app.renderLevelDb(2) - (fullLevelDb - second))).toBeLessThan(1);
    }
  });
});

describe('during the fade', () => {
  test.each(['extendSleepTimer', 'cancelSleepTimer'])('%s ramps back up', async (methodName) => {
    const app = await startPlayingRuntime();
    const fullLevelDb = app.renderLevelDb(2);
    app.playback.startSleepTimer(UNTIL_11_01_PM);
    await app.advanceSeconds(40);
    app.playback[methodName]();

    expect(app.renderLevelDb(0.2)).toBeLessThan(fullLevelDb - 25);
    await app.advanceSeconds(30);
    expect(Math.abs(app.renderLevelDb(2) - fullLevelDb)).toBeLessThan(1);
  });

  test('keeps the remaining time and the level across a trap', async () => {
    const app = await startTimerRuntime({ ...QUARTER_HOUR, fadeMinutes: 15 });
    app.renderLevelDb(118);
    const levelDb = app.renderLevelDb();
    app.host.stopWithReason('synthesizerTrapped');
    await app.advanceSeconds(1);

    expect(app.services.engine.getSleepTimerSeconds()).toBeCloseTo(780, 0);
    expect(Math.abs(app.renderLevelDb() - levelDb)).toBeLessThan(1.5);
  });
});

describe('a duration', () => {
  test('holds during a pause', async () => {
    const app = await startTimerRuntime(QUARTER_HOUR);
    await app.advanceSeconds(10);
    app.playback.pausePlayback();
    await app.advanceSeconds(100);
    expect(app.getDisplayedSeconds()).toBeCloseTo(890, 0);

    app.playback.startPlayback();
    await app.advanceSeconds(10);
    expect(app.getDisplayedSeconds()).toBeCloseTo(880, 0);
  });

  test('is unaffected by a clock change', async () => {
    const app = await startTimerRuntime(QUARTER_HOUR);
    vi.setSystemTime(new Date(2027, 0, 11, 2, 0));
    await app.advanceSeconds(1);

    expect(app.getDisplayedSeconds()).toBeCloseTo(899, 0);
  });
});

describe('a clock time', () => {
  test('keeps counting during a pause', async () => {
    const app = await startTimerRuntime(UNTIL_11_01_PM);
    app.playback.pausePlayback();
    await app.advanceSeconds(39);
    app.playback.startPlayback();
    await flushCommands();

    expect(renderUntilStopped(app, 1)).toHaveLength(20);
  });

  test('follows a clock change', async () => {
    const app = await startTimerRuntime(UNTIL_7_AM);
    vi.setSystemTime(new Date(2027, 0, 11, 6, 59, 29));
    await app.advanceSeconds(1);

    expect(renderUntilStopped(app, 1)).toHaveLength(30);
  });

  test('fades for 10 s when the clock jumps past it', async () => {
    const app = await startTimerRuntime(UNTIL_7_AM);
    vi.setSystemTime(new Date(2027, 0, 11, 8, 0));
    await app.advanceSeconds(1);

    expect(renderUntilStopped(app, 1)).toHaveLength(10);
  });

  test('prevents the resume when it passes during a call', async () => {
    const app = await startTimerRuntime(UNTIL_11_01_PM);
    app.host.beginInterruption();
    await app.advanceSeconds(70);
    app.host.endInterruption(true);
    await flushCommands();

    expect(app.getDeviceState()).toMatchObject({ isRunning: false, isIntended: false });
  });

  test('is cleared by Play after it passed during a pause', async () => {
    const app = await startTimerRuntime(UNTIL_11_01_PM);
    app.playback.pausePlayback();
    await app.advanceSeconds(70);
    app.playback.startPlayback();
    await app.advanceSeconds(70);

    expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
  });
});

describe('after expiry', () => {
  async function startExpiredTimerRuntime() {
    const app = await startTimerRuntime(UNTIL_11_01_PM);
    await app.advanceSeconds(60);
    return app;
  }

  test('reports the end', async () => {
    const app = await startExpiredTimerRuntime();

    expect(app.getToast()).toEqual({ message: expect.stringMatching(/11:01\sPM/), detail: 'Your sleep timer ended.' });
  });

  test('removes the system controls', async () => {
    const app = await startExpiredTimerRuntime();

    expect(app.getDeviceState().hasControls).toBe(false);
  });

  test('plays again at full level without a timer', async () => {
    const app = await startExpiredTimerRuntime();
    app.playback.startPlayback();
    await app.advanceSeconds(1);

    expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
    expect(app.getPlaybackState().timer).toBeNull();
  });
});

test('remembers the choice, but not the timer, across a restart', async () => {
  const { stores } = await restartRuntime(await startTimerRuntime(UNTIL_7_AM));

  expect(stores.playback.getState()).toMatchObject({ timerChoice: UNTIL_7_AM, timer: null });
});
