import { MAX_NODE_COUNT } from '@synth/constants';
import * as v from 'valibot';
import type { Result } from '@/utils/result';
import { createEnumSchema, numberSchema } from './field-schemas';
import { type PresetContent, presetContentSchema } from './preset';
import type { SoundNode } from './sound-node';

export const MAX_PRESET_FILE_BYTES = 1024 * 1024;
const FORMAT = 'noisepreset';
const VERSION = 1;
/** Version 1 nests three levels; the rest allows for unknown fields. */
const MAX_NESTING_DEPTH = 32;

const formatSchema = v.object({ format: createEnumSchema([FORMAT]) });
const newerVersionSchema = v.object({ version: v.pipe(numberSchema, v.gtValue(VERSION)) });
const presetFileSchema = v.object({
  ...formatSchema.entries,
  version: v.pipe(numberSchema, v.literal(VERSION)),
  ...presetContentSchema.entries,
});
export type PresetFile = v.InferOutput<typeof presetFileSchema>;

/** Why a file was refused. `fieldPath` has the form `nodes[0].env`. */
export type PresetFileCause =
  | { kind: 'tooLarge' | 'invalidJson' | 'tooDeep' | 'unknownFormat' | 'newerVersion' | 'tooManyNodes' }
  | { kind: 'missingField' | 'invalidField'; fieldPath: string };

export interface PresetFileError {
  /** The app translates this. */
  cause: PresetFileCause;
  /** The cause in technical English. */
  message: string;
}

function createFailure(cause: PresetFileCause, message: string): Result<never, PresetFileError> {
  return { ok: false, error: { cause, message } };
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function parseJson(bytes: Uint8Array): Result<unknown, PresetFileError> {
  try {
    return { ok: true, value: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) };
  } catch (error) {
    // A syntax error quotes the file, line breaks included.
    const detail = String(error).replace(/\s+/g, ' ');
    return createFailure({ kind: 'invalidJson' }, `The file is not valid UTF-8 JSON. ${detail}`);
  }
}

function createIssueFailure(issue: v.BaseIssue<unknown>): Result<never, PresetFileError> {
  const fieldPath = (v.getDotPath(issue) ?? '').replace(/\.(\d+)/g, '[$1]');
  if (fieldPath === 'nodes' && issue.type === 'max_length') {
    const message = `Field "nodes" has ${issue.received} sounds; the maximum is ${MAX_NODE_COUNT}.`;
    return createFailure({ kind: 'tooManyNodes' }, message);
  }
  if (issue.input === undefined) {
    return createFailure({ kind: 'missingField', fieldPath }, `Field "${fieldPath}" is missing.`);
  }
  return createFailure({ kind: 'invalidField', fieldPath }, `Field "${fieldPath}" is invalid. ${issue.message}.`);
}

/** Sorts `nodes` by `order`, renumbers them from 0 and replaces each id that an earlier node has. */
function normalizeNodes(nodes: SoundNode[]): SoundNode[] {
  const usedIds = new Set(nodes.map((node) => node.id));
  const sortedNodes = [...nodes].sort((first, second) => first.order - second.order);

  function reserveUnusedId(): string {
    let suffix = 1;
    while (usedIds.has(`node-${suffix}`)) suffix += 1;
    usedIds.add(`node-${suffix}`);
    return `node-${suffix}`;
  }

  return sortedNodes.map((node, order) => {
    const isDuplicate = sortedNodes.findIndex(({ id }) => id === node.id) < order;
    return { ...node, id: isDuplicate ? reserveUnusedId() : node.id, order };
  });
}

/** Validates the bytes of a preset file, clamps its numbers and drops unknown fields. Never throws. */
export function parsePresetFile(bytes: Uint8Array): Result<PresetFile, PresetFileError> {
  if (bytes.length > MAX_PRESET_FILE_BYTES) {
    const message = `The file has ${bytes.length} bytes; the maximum is ${MAX_PRESET_FILE_BYTES} (1 MB).`;
    return createFailure({ kind: 'tooLarge' }, message);
  }
  const json = parseJson(bytes);
  if (!json.ok) return json;
  if (exceedsDepth(json.value, MAX_NESTING_DEPTH)) {
    return createFailure({ kind: 'tooDeep' }, `The JSON is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
  if (!v.is(formatSchema, json.value)) {
    return createFailure({ kind: 'unknownFormat' }, `Expected a JSON object whose "format" is "${FORMAT}".`);
  }
  if (v.is(newerVersionSchema, json.value)) {
    const message = `File version ${json.value.version} is newer than the supported version ${VERSION}.`;
    return createFailure({ kind: 'newerVersion' }, message);
  }
  const result = v.safeParse(presetFileSchema, json.value, { abortEarly: true });
  if (!result.success) return createIssueFailure(result.issues[0]);
  return { ok: true, value: { ...result.output, nodes: normalizeNodes(result.output.nodes) } };
}

export function serializePresetFile(content: PresetContent): string {
  // The schema fixes the key order and drops other fields, such as a preset's id.
  const file = v.parse(presetFileSchema, { ...content, format: FORMAT, version: VERSION });
  return `${JSON.stringify(file, null, 2)}\n`;
}
