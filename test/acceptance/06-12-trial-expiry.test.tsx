import { act, screen } from '@testing-library/react-native';
import { TRIAL_SECONDS } from '@/models/entitlement';
import { pressControl, renderApp } from '../support/render-app';
import { prepareTrial } from '../support/trial';

describe('10 s of playback from a trial at 86,390 s', () => {
  async function playTrialEnd() {
    const app = await renderApp('/', { prepareState: (runtime) => prepareTrial(runtime, 86_390) });
    await pressControl('button', 'Play');
    await act(() => app.services.engine.advanceSeconds(10));
    return app;
  }

  test('fade the audio out over 3 s', async () => {
    expect((await playTrialEnd()).services.engine.fadeOutSeconds).toBe(3);
  });

  test('set the state to expired', async () => {
    expect((await playTrialEnd()).stores.entitlement.getState().state).toBe('expired');
  });

  test('open Unlock with the Support ID visible', async () => {
    const app = await playTrialEnd();
    expect(screen.getByText(app.services.secureStorage.values.get('support-id'))).toBeOnTheScreen();
  });
});

describe('a Lifetime purchase in the expired state', () => {
  async function purchaseLifetime() {
    const app = await renderApp('/', { prepareState: (runtime) => prepareTrial(runtime, TRIAL_SECONDS) });
    for (const name of ['Play', 'Unlock for $29.99', 'Close']) await pressControl('button', name);
    return app;
  }

  test('sets the state to lifetime', async () => {
    expect((await purchaseLifetime()).stores.entitlement.getState().state).toBe('lifetime');
  });

  test('allows playback', async () => {
    const app = await purchaseLifetime();
    await pressControl('button', 'Play');
    expect(app.services.engine.isRunning).toBe(true);
  });
});
