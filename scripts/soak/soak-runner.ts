import { spawn } from 'node:child_process';
import { STATUS_COUNT } from '@synth/status-layout';
import type { Scene } from '../audio/scene';
import { SAMPLE_RATE } from '../audio/stereo-audio';
import { createSceneParameters, createStartCommands, hostCommands } from '../native/host-commands';
import { RepetitionDetector } from './repetition-detector';
import type { SoakRun } from './soak-checks';
import { type SoakRecord, summarizeSignal } from './soak-record';
import { TUNING_SCENE } from './tuning';

const SEGMENTS_PER_MINUTE = 4;
const SEGMENT_FRAME_COUNT = (60 * SAMPLE_RATE) / SEGMENTS_PER_MINUTE;
const CHANNEL_BYTE_COUNT = SEGMENT_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT;
const SEGMENT_BYTE_COUNT = 2 * CHANNEL_BYTE_COUNT + (1 + STATUS_COUNT) * Float64Array.BYTES_PER_ELEMENT;

interface Segment {
  left: Float32Array;
  right: Float32Array;
  totalCpuMs: number;
  status: Float64Array;
}

export interface SoakOptions {
  scene: Scene;
  seed: number;
  periodCount: number;
  periodMinutes: number;
}

function createSegmentCommands(segmentCount: number): string[] {
  const commands = [
    hostCommands.renderPlanar(SEGMENT_FRAME_COUNT),
    hostCommands.getCpuTime(),
    hostCommands.readStatus(),
  ];
  return Array.from({ length: segmentCount }).flatMap(() => commands);
}

/** Yields the driver's output. Each segment's samples are overwritten by the next segment. */
async function* streamSegments(driverPath: string, commands: string[]): AsyncGenerator<Segment> {
  const driver = spawn(driverPath, { stdio: ['pipe', 'pipe', 'inherit'] });
  driver.stdin.end(commands.join('\n'));
  const bytes = new Uint8Array(SEGMENT_BYTE_COUNT);
  const left = new Float32Array(bytes.buffer, 0, SEGMENT_FRAME_COUNT);
  const right = new Float32Array(bytes.buffer, CHANNEL_BYTE_COUNT, SEGMENT_FRAME_COUNT);
  const numbers = new Float64Array(bytes.buffer, 2 * CHANNEL_BYTE_COUNT);
  let filledByteCount = 0;
  for await (const chunk of driver.stdout as AsyncIterable<Buffer>) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedByteCount = chunk.copy(bytes, filledByteCount, chunkOffset);
      chunkOffset += copiedByteCount;
      filledByteCount = (filledByteCount + copiedByteCount) % SEGMENT_BYTE_COUNT;
      if (filledByteCount === 0) yield { left, right, totalCpuMs: numbers[0] ?? NaN, status: numbers.slice(1) };
    }
  }
}

/** Renders `scene` without interruption in one C host, and then a minute of `TUNING_SCENE`. */
export async function runSoak(
  driverPath: string,
  { scene, seed, periodCount, periodMinutes }: SoakOptions,
): Promise<SoakRun> {
  const segmentsPerPeriod = periodMinutes * SEGMENTS_PER_MINUTE;
  const segmentCount = periodCount * segmentsPerPeriod;
  const commands = [
    ...createStartCommands(scene, seed),
    ...createSegmentCommands(segmentCount),
    hostCommands.writeParameters(createSceneParameters(TUNING_SCENE)),
    ...createSegmentCommands(SEGMENTS_PER_MINUTE),
  ];

  const repetition = new RepetitionDetector(segmentCount * SEGMENT_FRAME_COUNT);
  const records: SoakRecord[] = [];
  let tuningSamples: Float32Array | undefined;
  let previousCpuMs = 0;
  for await (const { left, right, totalCpuMs, status } of streamSegments(driverPath, commands)) {
    if (records.length === segmentCount) {
      tuningSamples = left;
      continue;
    }
    repetition.addSamples(left);
    const elapsedFrameCount = (records.length + 1) * SEGMENT_FRAME_COUNT;
    records.push({ ...summarizeSignal([left, right]), elapsedFrameCount, cpuMs: totalCpuMs - previousCpuMs, status });
    previousCpuMs = totalCpuMs;
  }
  if (!tuningSamples) throw new Error(`The driver exited after ${records.length} of ${segmentCount} segments.`);

  const periods = Array.from({ length: periodCount }, (_, index) =>
    records.slice(index * segmentsPerPeriod, (index + 1) * segmentsPerPeriod),
  );
  return { scene, periods, repetition, tuningSamples };
}
