import { EQUALIZER_BAND_COUNT, MAX_NODE_COUNT } from '@synth/constants';
import * as ranges from '@synth/ranges';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHORDS, FEELS, INTERVAL_SYSTEMS, MUSIC_VOICES } from './music-settings';
import { parsePresetFile, serializePresetFile } from './preset-file';
import { truncateName } from './preset-name';
import { ENVIRONMENTS, MOTIONS } from './sound-node';

const RUN_OPTIONS = { seed: 7, numRuns: 1000 };

function createNumberArbitrary({ minimum, maximum }) {
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  return fc.double({ min: minimum, max: maximum, noNaN: true }).map((value) => value + 0);
}

const unitArbitrary = createNumberArbitrary({ minimum: 0, maximum: 1 });
const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const nodeArbitrary = fc.record({
  id: fc.uuid(),
  tilt: createNumberArbitrary(ranges.TILT_RANGE),
  level: unitArbitrary,
  width: unitArbitrary,
  color: unitArbitrary,
  noiseOn: fc.boolean(),
  env: fc.constantFrom(...ENVIRONMENTS),
  envAmount: unitArbitrary,
  envPosition: unitArbitrary,
  envRestless: unitArbitrary,
  envMix: unitArbitrary,
  motion: fc.constantFrom(...MOTIONS),
  motionPeriodSec: createNumberArbitrary(ranges.MOTION_PERIOD_SECONDS_RANGE),
  azimuthDeg: fc.nat(359),
  distance: unitArbitrary,
});
const contentArbitrary = fc.record({
  name: fc
    .string({ unit: 'grapheme', maxLength: 40, size: 'max' })
    .map((text) => truncateName(text).trim())
    .filter(Boolean),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  nodes: fc
    .uniqueArray(nodeArbitrary, { maxLength: MAX_NODE_COUNT, selector: (node) => node.id })
    .map((nodes) => nodes.map((node, order) => ({ ...node, order }))),
  music: fc.record({
    on: fc.boolean(),
    key: fc.nat(11),
    feel: fc.constantFrom(...FEELS),
    alive: unitArbitrary,
    tuningHz: createNumberArbitrary(ranges.TUNING_HZ_RANGE),
    intervals: fc.constantFrom(...INTERVAL_SYSTEMS),
    chord: fc.constantFrom(...CHORDS),
    voice: fc.constantFrom(...MUSIC_VOICES),
    cycleSec: createNumberArbitrary(ranges.CYCLE_SECONDS_RANGE),
    vibrato: unitArbitrary,
    width: unitArbitrary,
  }),
  space: fc.record({ roomSize: unitArbitrary, echo: unitArbitrary, headTracking: fc.boolean() }),
  eq: fc.record({
    eqGainsDb: fc.array(createNumberArbitrary(ranges.EQUALIZER_GAIN_DB_RANGE), {
      minLength: EQUALIZER_BAND_COUNT,
      maxLength: EQUALIZER_BAND_COUNT,
    }),
    lowCutHz: createNumberArbitrary(ranges.LOW_CUT_HZ_RANGE),
    highCutHz: createNumberArbitrary(ranges.HIGH_CUT_HZ_RANGE),
  }),
});

function exportBytes(content) {
  return Buffer.from(serializePresetFile(content));
}

/** Returns `[parent, key]` for every value inside `value`. */
function listFields(value) {
  if (typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...listFields(value[key])]);
}

function expectRefusalOrValidPreset(bytes) {
  const result = parsePresetFile(bytes);
  if (result.ok) expect(parsePresetFile(exportBytes(result.value)).ok).toBe(true);
  else expect(result.error).toMatchObject({ cause: { kind: expect.any(String) }, message: expect.any(String) });
}

test('export then import is the identity', () => {
  const property = fc.property(contentArbitrary, (content) => {
    expect(parsePresetFile(exportBytes(content)).value).toEqual({ format: 'noisepreset', version: 1, ...content });
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a file with bytes inserted, replaced or deleted is refused or valid', () => {
  const spliceArbitrary = fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(8),
    bytes: fc.uint8Array({ maxLength: 4 }),
  });
  const property = fc.property(contentArbitrary, spliceArbitrary, (content, splice) => {
    const bytes = [...exportBytes(content)];
    bytes.splice(splice.offset % bytes.length, splice.deleteCount, ...splice.bytes);
    expectRefusalOrValidPreset(Uint8Array.from(bytes));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a file with any field replaced or deleted is refused or valid', () => {
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.double().map(String), fc.constant(undefined));
  const property = fc.property(contentArbitrary, fc.nat(), valueArbitrary, (content, fieldIndex, value) => {
    const file = JSON.parse(serializePresetFile(content));
    const fields = listFields(file);
    const [parent, key] = fields[fieldIndex % fields.length];
    parent[key] = value;
    expectRefusalOrValidPreset(Buffer.from(JSON.stringify(file)));
  });
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  '雨の夜',
  'مطر خفيف',
  'हल्की बारिश',
  'AC/DC "live" \\ it\'s',
  '👨‍👩‍👧‍👦 🇸🇪',
  '🌙'.repeat(40),
  '007',
  '{{name}} $t(x)',
])('the name %s round-trips', (name) => {
  const [content] = fc.sample(contentArbitrary, { ...RUN_OPTIONS, numRuns: 1 });
  expect(parsePresetFile(exportBytes({ ...content, name })).value.name).toBe(name);
});
