import { expect, test, vi } from 'vitest';
import { WIRED_HEADPHONES } from '../../test/fakes/audio-routes';
import { flushCommands, startPlayingRuntime } from '../../test/support/start-host-runtime';
import { restartRuntime } from '../../test/support/start-runtime';

const DISCONNECTION_TOAST = {
  message: expect.stringMatching(/^The sound stopped at 3:12\sAM$/),
  detail: 'Your headphones or speaker disconnected.',
};

async function disconnectAtNight() {
  const app = await startPlayingRuntime({ route: WIRED_HEADPHONES });
  app.services.system.setForeground(false);
  vi.setSystemTime(new Date(2027, 0, 11, 3, 12));
  app.host.disconnectDevice();
  vi.setSystemTime(new Date(2027, 0, 11, 7, 0));
  return app;
}

async function getToastAfterRestart(app) {
  return (await restartRuntime(app)).stores.toast.getState().toast;
}

test('says when and why the sound stopped', async () => {
  const app = await disconnectAtNight();
  app.services.system.setForeground(true);

  expect(app.getToast()).toEqual(DISCONNECTION_TOAST);
});

test('reports the stop at the next launch when the process ended first', async () => {
  const app = await disconnectAtNight();

  expect(await getToastAfterRestart(app)).toEqual(DISCONNECTION_TOAST);
});

test('adds the day to a stop that is older than 24 hours', async () => {
  const app = await disconnectAtNight();
  vi.setSystemTime(new Date(2027, 0, 15));

  expect((await getToastAfterRestart(app)).message).toContain('(Jan 11)');
});

test('does not repeat a report that the user has seen', async () => {
  const app = await disconnectAtNight();
  app.services.system.setForeground(true);

  expect(await getToastAfterRestart(app)).toBeNull();
});

test('reports the minute in which a playing process was killed', async () => {
  const app = await startPlayingRuntime();
  await app.advanceSeconds(70);

  expect(await getToastAfterRestart(app)).toEqual({
    message: expect.stringMatching(/11:01\sPM/),
    detail: 'Lullglass was closed while it was playing.',
  });
});

test('does not report a pause', async () => {
  const app = await startPlayingRuntime();
  app.host.stopWithReason('remotePause');

  expect(app.getToast()).toBeNull();
  expect(await getToastAfterRestart(app)).toBeNull();
});

test('withdraws the report when the sound resumes after a call', async () => {
  const app = await startPlayingRuntime();
  app.host.beginInterruption();
  expect(app.getToast().detail).toBe('A call, an alarm or another app interrupted it.');

  app.host.endInterruption(true);
  await flushCommands();
  expect(app.getToast()).toBeNull();
});
