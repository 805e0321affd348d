import { appendFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE, type StereoAudio } from './stereo-audio';

const CHANNEL_COUNT = 2;
/** A chunk starts with a 4-byte ID and the 4-byte size of its content. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHUNK_SIZE_OFFSET = 4;

/** The library encodes only whole files, so this takes its empty file and sets the RIFF and data chunk sizes. */
function createHeader(frameCount: number): Buffer {
  const file = new WaveFile();
  file.fromScratch(CHANNEL_COUNT, SAMPLE_RATE, '32f', []);
  const header = Buffer.from(file.toBuffer());
  const dataChunkOffset = header.length - CHUNK_HEADER_BYTE_COUNT;
  const dataByteCount = frameCount * CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;
  header.writeUInt32LE(dataChunkOffset + dataByteCount, CHUNK_SIZE_OFFSET);
  header.writeUInt32LE(dataByteCount, dataChunkOffset + CHUNK_SIZE_OFFSET);
  return header;
}

function interleaveChannels({ left, right }: StereoAudio, frameCount: number): Float32Array {
  const interleaved = new Float32Array(CHANNEL_COUNT * frameCount);
  for (let index = 0; index < frameCount; index++) {
    interleaved[CHANNEL_COUNT * index] = left[index] ?? 0;
    interleaved[CHANNEL_COUNT * index + 1] = right[index] ?? 0;
  }
  return interleaved;
}

/** Writes `frameCount` frames as 32-bit floats, calling `renderSegment` until it has that many. */
export function writeWavFile(path: string, frameCount: number, renderSegment: () => StereoAudio): void {
  writeFileSync(path, createHeader(frameCount));
  let remainingFrameCount = frameCount;
  while (remainingFrameCount > 0) {
    const segment = renderSegment();
    const samples = interleaveChannels(segment, Math.min(segment.left.length, remainingFrameCount));
    appendFileSync(path, new Uint8Array(samples.buffer));
    remainingFrameCount -= segment.left.length;
  }
}
