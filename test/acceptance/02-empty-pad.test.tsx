import { screen } from '@testing-library/react-native';
import { createHostEngine } from '@/services/engine/host-engine';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { WasmAudioHost } from '../fakes/wasm-audio-host';
import { pressControl } from '../support/render-app';
import { performGesture, renderPad } from '../support/render-pad';

test('tapping the empty canvas adds a node', async () => {
  await renderPad();
  await performGesture('pad-tap', { x: 180, y: 200 });
  expect(screen.getByRole('adjustable', { name: 'Brown noise' })).toBeOnTheScreen();
});

test('playing a node added by a tap produces sound', async () => {
  const host = new WasmAudioHost();
  await renderPad([], { services: { engine: createHostEngine(host) } });
  await performGesture('pad-tap', { x: 180, y: 200 });
  await pressControl('button', 'Play');
  expect(measureRmsDb(host.renderSeconds(2).left)).toBeGreaterThan(-45);
});

test('a seventh node is refused with a notice', async () => {
  const pad = await renderPad(new Array(6).fill({ level: 1 }));
  await performGesture('pad-tap', { x: 180, y: 450 });
  expect(pad.getNodes()).toHaveLength(6);
  expect(screen.getByText('The Pad holds 6 sounds. Delete one to add another.')).toBeOnTheScreen();
});
