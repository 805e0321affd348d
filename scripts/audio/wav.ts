import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE, type Samples } from './stereo-audio';

function interleaveChannels(channels: Samples[]): Float32Array {
  const interleaved = new Float32Array(channels.length * (channels[0]?.length ?? 0));
  for (const [channelIndex, samples] of channels.entries()) {
    for (let index = 0; index < samples.length; index++) {
      interleaved[index * channels.length + channelIndex] = samples[index] ?? 0;
    }
  }
  return interleaved;
}

/** Writes `channels` as 32-bit float samples. */
export function writeWavFile(path: string, channels: Samples[], sampleRate: number = SAMPLE_RATE): void {
  const file = new WaveFile();
  file.fromScratch(channels.length, sampleRate, '32f', []);
  // The library's own float encoder takes 3 µs per sample, so the data chunk is given as bytes.
  const bytes = new Uint8Array(interleaveChannels(channels).buffer);
  file.data = { chunkId: 'data', chunkSize: bytes.length, samples: bytes };
  writeFileSync(path, file.toBuffer());
}
