import { describe, expect, test } from 'vitest';
import streamFile from '../../test/fixtures/presets/stream.noisepreset.json';
import { MAX_PRESET_FILE_BYTES, parsePresetFile, serializePresetFile } from './preset-file';

const STREAM_JSON = JSON.stringify(streamFile, null, 2);
const [WATER_NODE, NOISE_NODE] = streamFile.nodes;

function parseText(text) {
  return parsePresetFile(new TextEncoder().encode(text));
}

function parseWithFields(fields) {
  return parseText(JSON.stringify({ ...streamFile, ...fields }));
}

function parseWithNodeFields(fields) {
  return parseWithFields({ nodes: [{ ...WATER_NODE, ...fields }] });
}

describe('a file imports like a clean one', () => {
  test.each([
    ['a byte-order mark', `\ufeff${STREAM_JSON}`],
    ['CRLF line endings', STREAM_JSON.replaceAll('\n', '\r\n')],
    ['no whitespace', JSON.stringify(streamFile)],
    ['tabs and blank lines', `\n\n${JSON.stringify(streamFile, null, '\t')}\n\n`],
    ['reversed keys', JSON.stringify(Object.fromEntries(Object.entries(streamFile).reverse()))],
    ['other letter case in enum values', STREAM_JSON.replace('"water"', '"WATER"').replace('"warm"', '"Warm"')],
    [
      'every number in quotes',
      JSON.stringify(streamFile, (_, value) => (typeof value === 'number' ? `${value}` : value)),
    ],
    ['an exponent in quotes', STREAM_JSON.replace('16000', '" 1.6E4 "')],
    ['unknown fields', STREAM_JSON.replace('"order"', '"note": {"tags": []}, "order"').replace('{', '{"volume": 1,')],
    ['padding to exactly 1 MB', STREAM_JSON.padEnd(MAX_PRESET_FILE_BYTES)],
  ])('with %s', (_, text) => {
    expect(parseText(text)).toEqual({ ok: true, value: streamFile });
  });

  test.each([
    '2027-01-10T21:30:00Z',
    '2027-01-10T21:30Z',
    '2027-01-10 21:30:00+00:00',
    '2027-01-10T22:30:00.0000000+01:00',
    '2027-01-10T16:30:00-0500',
    '2027-01-10t21:30:00z',
    '20270110T213000Z',
  ])('with the date %s', (createdAt) => {
    expect(parseWithFields({ createdAt }).value).toEqual(streamFile);
  });
});

describe('values are repaired', () => {
  test.each([
    ['level', 7, 1],
    ['tilt', -3, -1],
    ['motionPeriodSec', 0, 5],
    ['distance', '1e999', 1],
    ['azimuthDeg', 400, 40],
    ['azimuthDeg', -90, 270],
    ['azimuthDeg', 360, 0],
  ])('%s %s becomes %s', (field, value, expectedValue) => {
    expect(parseWithNodeFields({ [field]: value }).value.nodes[0][field]).toBe(expectedValue);
  });

  test('a duplicate node id is replaced by one that no node has', () => {
    const nodes = ['node-1', 'node-1', 'node-2'].map((id) => ({ ...WATER_NODE, id }));
    expect(parseWithFields({ nodes }).value.nodes.map(({ id }) => id)).toEqual(['node-1', 'node-3', 'node-2']);
  });

  test('nodes are sorted by order and renumbered', () => {
    const nodes = [
      { ...NOISE_NODE, order: 9 },
      { ...WATER_NODE, order: 4 },
    ];
    expect(parseWithFields({ nodes }).value.nodes).toEqual(streamFile.nodes);
  });
});

describe('an invalid file names its cause', () => {
  test.each([
    ['an empty file', '', 'invalidJson'],
    ['a truncated file', STREAM_JSON.slice(0, 500), 'invalidJson'],
    ['one byte over 1 MB', STREAM_JSON.padEnd(MAX_PRESET_FILE_BYTES + 1), 'tooLarge'],
    ['400,000 nested arrays', '['.repeat(400_000) + ']'.repeat(400_000), 'tooDeep'],
    ['null', 'null', 'unknownFormat'],
    ['an array', '[]', 'unknownFormat'],
    ['the JSON of another app', '{"format": "playlist", "version": 3}', 'unknownFormat'],
    ['version 2 with other fields', '{"format": "noisepreset", "version": 2}', 'newerVersion'],
    ['seven nodes', JSON.stringify({ ...streamFile, nodes: Array(7).fill(WATER_NODE) }), 'tooManyNodes'],
  ])('%s', (_, text, expectedKind) => {
    expect(parseText(text).error.cause).toEqual({ kind: expectedKind });
  });

  test('bytes that are not UTF-8', () => {
    const bytes = Buffer.from(STREAM_JSON.replace('Stream', 'Rivière'), 'latin1');
    expect(parsePresetFile(bytes).error.cause).toEqual({ kind: 'invalidJson' });
  });

  test.each([
    [{ name: '  ' }, 'name'],
    [{ name: 'a'.repeat(41) }, 'name'],
    [{ version: 0 }, 'version'],
    [{ createdAt: '01/02/2027' }, 'createdAt'],
    [{ updatedAt: '2027-02-30' }, 'updatedAt'],
    [{ eq: { ...streamFile.eq, eqGainsDb: [0] } }, 'eq.eqGainsDb'],
  ])('the fields %j', (fields, fieldPath) => {
    expect(parseWithFields(fields).error.cause).toEqual({ kind: 'invalidField', fieldPath });
  });

  test.each(['', 'loud', '0,5', '0x10', 'NaN', null, true])('the level %j', (level) => {
    expect(parseWithNodeFields({ level }).error.cause).toEqual({ kind: 'invalidField', fieldPath: 'nodes[0].level' });
  });

  test('a missing field', () => {
    expect(parseWithFields({ music: undefined }).error.cause).toEqual({ kind: 'missingField', fieldPath: 'music' });
  });

  test('the technical message has the field and its value', () => {
    expect(parseWithNodeFields({ env: 'thunder' }).error.message).toMatch(/"nodes\[0\]\.env".*"thunder"/);
  });
});

test('an exported file has the format, the version and no id', () => {
  const { format: _format, version: _version, ...content } = streamFile;
  expect(JSON.parse(serializePresetFile({ id: 'preset-id', ...content }))).toEqual(streamFile);
});
