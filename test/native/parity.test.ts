import { BLOCK_FRAME_COUNT, SPECTRUM_BAND_COUNT } from '@synth/constants';
import { Random } from '@synth/dsp/random';
import { Parameter } from '@synth/parameter-layout';
import { FIRST_SPECTRUM_INDEX } from '@synth/status-layout';
import { beforeAll, describe, expect, test } from 'vitest';
import { renderScene } from '../../scripts/audio/scene';
import { getMean, measurePeak, measureRmsDb } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { PLAIN_SCENE } from '../../scripts/benchmark/scenes';
import {
  createSceneParameters,
  createStartCommands,
  HostState,
  hostCommands,
  runHostCommands,
} from '../../scripts/native/host-commands';
import { compileHost } from '../../scripts/native/host-compiler';
import { PARITY_SCENES } from '../support/parity-scenes';
import { ARM64_EMULATOR, ARM64_TARGET_FLAGS, createTestDirectory } from './support/builds';

const directory = await createTestDirectory();

const SEED = 7;
/** The host rounds to 32-bit floats, and the C compiler fuses multiplications with additions. */
const MAX_SAMPLE_DIFFERENCE = 1e-6;

describe.each([
  { name: 'this processor' },
  { name: 'ARM64', targetFlags: ARM64_TARGET_FLAGS, emulator: ARM64_EMULATOR },
])('the generated C on $name', ({ targetFlags, emulator }) => {
  let driverPath: string;
  beforeAll(async () => {
    driverPath = await compileHost(directory, { targetFlags });
  });

  test.each(PARITY_SCENES)('equals the WebAssembly in scene %#', (scene) => {
    const { left, right } = renderScene(scene, 2, { seed: SEED });
    const renderSecond = hostCommands.renderInterleaved(SAMPLE_RATE);
    const commands = [...createStartCommands(scene, SEED), renderSecond, renderSecond];

    const samples = new Float32Array(runHostCommands(driverPath, commands, emulator));

    const differences = samples.map((sample, index) => sample - (index % 2 ? right : left)[index >> 1]);
    expect(measurePeak(samples)).toBeGreaterThan(100 * MAX_SAMPLE_DIFFERENCE);
    expect(measurePeak(differences)).toBeLessThan(MAX_SAMPLE_DIFFERENCE);
  });

  test('finishes at the end of the sleep timer without another parameter write', () => {
    const parameters = createSceneParameters(PLAIN_SCENE);
    parameters[Parameter.TimerSerial] = 1;
    parameters[Parameter.TimerSeconds] = 3;
    parameters[Parameter.TimerFadeSeconds] = 2;
    const commands = [
      hostCommands.prepareOutput(SEED),
      hostCommands.writeParameters(parameters),
      hostCommands.timeRendering(SAMPLE_RATE / 10, 29),
      hostCommands.getState(),
      hostCommands.timeRendering(SAMPLE_RATE / 10, 2),
      hostCommands.getState(),
    ];

    const [, earlyState, , lateState] = new Float64Array(runHostCommands(driverPath, commands, emulator));

    expect([earlyState, lateState]).toEqual([HostState.Rendering, HostState.Finished]);
  });

  test('measures the level of captured white noise', () => {
    const random = new Random(SEED);
    const noise = Float32Array.from({ length: 300 * BLOCK_FRAME_COUNT }, () => 0.1 * random.nextBipolar());
    const commands = [
      hostCommands.prepareInput(44100),
      hostCommands.writeSamples(noise),
      hostCommands.readAnalyzerStatus(),
    ];

    const status = new Float64Array(runHostCommands(driverPath, commands, emulator));

    const upperBandsDb = status.subarray(FIRST_SPECTRUM_INDEX + SPECTRUM_BAND_COUNT / 2);
    expect(Math.abs(getMean(upperBandsDb) - measureRmsDb(noise))).toBeLessThan(1.5);
  });
});
