import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE, type Samples } from './stereo-audio';

/** Writes `channels` as 32-bit float samples. */
export function writeWavFile(path: string, channels: Samples[], sampleRate: number = SAMPLE_RATE): void {
  const file = new WaveFile();
  file.fromScratch(channels.length, sampleRate, '32f', channels);
  writeFileSync(path, file.toBuffer());
}
