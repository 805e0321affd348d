/** Renders a preset file through Import's parser and the compiled synthesizer: 48 kHz float stereo at volume 1. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { createEnumSchema, numberSchema } from '@/models/field-schemas';
import { parsePresetFile } from '@/models/preset-file';
import { renderSeconds, startScene } from './audio/scene';
import { SAMPLE_RATE } from './audio/stereo-audio';
import { writeWavFile } from './audio/wav';

const USAGE = 'Usage: npm run render -- PRESET.json OUTPUT.wav [--seconds 30] [--seed 1] [--mode stereo|spatial]';
/** An hour is 1.4 GB, and many WAV readers stop at 2 GB. */
const MAX_SECONDS = 3600;
const SEGMENT_SECONDS = 1;

const optionsSchema = v.object({
  seconds: v.pipe(numberSchema, v.gtValue(0), v.maxValue(MAX_SECONDS)),
  seed: v.pipe(numberSchema, v.safeInteger()),
  mode: createEnumSchema(['stereo', 'spatial'] as const),
});

interface RenderArguments extends v.InferOutput<typeof optionsSchema> {
  presetPath: string;
  outputPath: string;
}

function parseRenderArguments(): RenderArguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      seconds: { type: 'string', default: '30' },
      seed: { type: 'string', default: '1' },
      mode: { type: 'string', default: 'stereo' },
    },
  });
  const [presetPath, outputPath, ...extraPaths] = positionals;
  if (presetPath === undefined || outputPath === undefined || extraPaths.length > 0) throw new Error(USAGE);
  if (path.resolve(presetPath) === path.resolve(outputPath)) {
    throw new Error(`The output path "${outputPath}" would overwrite the preset file.`);
  }
  const options = v.safeParse(optionsSchema, values);
  if (!options.success) throw new Error(`--${v.getDotPath(options.issues[0])}: ${options.issues[0].message}\n${USAGE}`);
  return { presetPath, outputPath, ...options.output };
}

function renderPresetFile({ presetPath, outputPath, seconds, seed, mode }: RenderArguments): void {
  const preset = parsePresetFile(readFileSync(presetPath));
  if (!preset.ok) throw new Error(`${presetPath} is not a valid preset. ${preset.error.message}`);
  const synth = startScene({ ...preset.value, output: { mode } }, { seed });
  writeWavFile(outputPath, Math.round(seconds * SAMPLE_RATE), () => renderSeconds(synth, SEGMENT_SECONDS));
  console.log(`Wrote ${seconds} s to ${outputPath}`);
}

try {
  renderPresetFile(parseRenderArguments());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
