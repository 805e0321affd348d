import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createUnpaidEntitlement, TRIAL_SECONDS } from '@/models/entitlement';
import { adjustControl, pressControl, renderApp } from '../../../test/support/render-app';

async function renderPlayer({ timerChoice = undefined } = {}) {
  const app = await renderApp('/player', {
    prepareState({ stores, playback }) {
      stores.mix.getState().addNode({ env: 'rain' });
      playback.startPlayback();
    },
  });
  await act(() => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 0));
    jest.advanceTimersByTime(1000);
    if (timerChoice) app.playback.startSleepTimer(timerChoice);
  });
  return app;
}

function advanceSeconds(app, seconds) {
  return act(() => {
    jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
    jest.advanceTimersByTime(1000);
    app.services.engine.advanceSeconds(seconds);
  });
}

describe('without a timer', () => {
  test('shows the clock and the mix', async () => {
    await renderPlayer();

    expect(screen.getByText('11:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Playing all night')).toBeOnTheScreen();
    expect(screen.getByText('Rain')).toBeOnTheScreen();
  });

  test('says when the trial will stop the sound', async () => {
    const app = await renderPlayer();
    await act(() => app.stores.entitlement.setState(createUnpaidEntitlement(TRIAL_SECONDS - 2 * 3600)));

    expect(screen.getByText('The sound will stop at 1:00 AM')).toBeOnTheScreen();
  });

  test('pauses', async () => {
    const app = await renderPlayer();
    await pressControl('button', 'Pause');
    await advanceSeconds(app, 1);

    expect(app.services.engine.isRunning).toBe(false);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('sets the volume', async () => {
    const app = await renderPlayer();
    await adjustControl('Volume', 'decrement');

    expect(app.services.engine.output.volume).toBe(0.85);
  });

  test('says why the sound stopped, without a toast', async () => {
    const app = await renderPlayer();
    await act(() => app.services.engine.stopWithReason('focusLost'));

    expect(screen.getByText('Another app started playing.')).toBeOnTheScreen();
    expect(app.stores.toast.getState().toast).toBeNull();
  });
});

describe('with a timer', () => {
  const timerChoice = { durationMinutes: 45, fadeMinutes: 5 };

  test('counts down to the end time', async () => {
    const app = await renderPlayer({ timerChoice });
    await advanceSeconds(app, 22);

    expect(screen.getByText('44:38')).toBeOnTheScreen();
    expect(screen.getByText('Fades out at 11:45 PM')).toBeOnTheScreen();
  });

  test('holds the countdown while paused', async () => {
    const app = await renderPlayer({ timerChoice });
    await pressControl('button', 'Pause');
    await advanceSeconds(app, 60);

    expect(screen.getByText('45:00')).toBeOnTheScreen();
    expect(screen.getByText('Counts down while the sound plays')).toBeOnTheScreen();
  });

  test('says when the fade has begun', async () => {
    const app = await renderPlayer({ timerChoice });
    await advanceSeconds(app, 41 * 60);

    expect(screen.getByText('Fading out until 11:45 PM')).toBeOnTheScreen();
  });

  test('extends by 15 minutes', async () => {
    await renderPlayer({ timerChoice });
    await pressControl('button', 'Add 15 min');

    expect(screen.getByText('1 h')).toBeOnTheScreen();
  });

  test('cancels with All night', async () => {
    await renderPlayer({ timerChoice });
    await pressControl('button', 'All night');

    expect(screen.getByText('Playing all night')).toBeOnTheScreen();
  });
});

describe('the touch lock', () => {
  async function renderLockedPlayer() {
    const app = await renderPlayer();
    await pressControl('button', 'Lock the screen');
    return { ...app, unlockButton: screen.getByRole('button', { name: 'Hold to unlock' }) };
  }

  test('removes every other control', async () => {
    await renderLockedPlayer();

    expect(screen.getAllByRole('button')).toHaveLength(1);
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('ignores rotation', async () => {
    const app = await renderLockedPlayer();
    await act(() => app.services.orientation.rotateDevice('left'));

    expect(app.getPathname()).toBe('/player');
  });

  test('ignores a short hold', async () => {
    const { unlockButton } = await renderLockedPlayer();
    await userEvent.longPress(unlockButton, { duration: 1000 });

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('releases after a long hold', async () => {
    const { unlockButton } = await renderLockedPlayer();
    await userEvent.longPress(unlockButton, { duration: 1600 });

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test("releases on a screen reader's activation", async () => {
    const { unlockButton } = await renderLockedPlayer();
    await fireEvent(unlockButton, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
