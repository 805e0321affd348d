// The exports of the compiled module. In WebAssembly, an ArrayBuffer result is an address in linear memory.
import { SpectrumAnalyzer } from './analysis/spectrum-analyzer';
import { BLOCK_FRAME_COUNT } from './constants';
import { PARAMETER_COUNT } from './parameter-layout';
import { MixBus } from './spatial/mix-bus';
import { STATUS_COUNT } from './status-layout';
import { Synthesizer } from './synthesizer';

const parameters = new Float64Array(PARAMETER_COUNT);
const status = new Float64Array(STATUS_COUNT);
const bus = new MixBus();
const input = new Float64Array(BLOCK_FRAME_COUNT);
let synthesizer: Synthesizer | null = null;
let analyzer: SpectrumAnalyzer | null = null;

function getSynthesizer(): Synthesizer {
  const instance = synthesizer;
  if (instance === null) throw new Error('initializeSynth has not been called.');
  return instance;
}

function getAnalyzer(): SpectrumAnalyzer {
  const instance = analyzer;
  if (instance === null) throw new Error('initializeAnalyzer has not been called.');
  return instance;
}

/** Allocates the synthesizer, for a `sampleRate` of at most 48 kHz. Memory is never freed, so call it only once. */
export function initializeSynth(sampleRate: number, seed: i32): void {
  synthesizer = new Synthesizer(sampleRate, seed, bus, status);
}

/** Allocates only the spectrum analyzer, for `analyzeBlock`. */
export function initializeAnalyzer(sampleRate: number): void {
  analyzer = new SpectrumAnalyzer(sampleRate);
  getAnalyzer().resetState(status);
}

export function getParameterBuffer(): ArrayBuffer {
  return parameters.buffer;
}

export function getStatusBuffer(): ArrayBuffer {
  return status.buffer;
}

export function getLeftBuffer(): ArrayBuffer {
  return bus.left.buffer as ArrayBuffer;
}

export function getRightBuffer(): ArrayBuffer {
  return bus.right.buffer as ArrayBuffer;
}

export function getInputBuffer(): ArrayBuffer {
  return input.buffer;
}

export function getParameterCount(): i32 {
  return PARAMETER_COUNT;
}

export function getStatusCount(): i32 {
  return STATUS_COUNT;
}

export function getBlockFrameCount(): i32 {
  return BLOCK_FRAME_COUNT;
}

/** Reads the parameter buffer and clamps every value. Before the first call, the output is silent. */
export function applyParameters(): void {
  getSynthesizer().applyParameters(parameters);
}

/** `radians` is the device's raw yaw, positive leftward. */
export function setHeadYaw(radians: number): void {
  getSynthesizer().listener.setDeviceYaw(radians);
}

/** Overwrites the left and right buffers, and updates the status buffer. */
export function renderBlock(): void {
  getSynthesizer().renderBlock();
}

/** Adds the input buffer to the spectrum in the status buffer. */
export function analyzeBlock(): void {
  getAnalyzer().analyzeBlock(input, status);
}

/** True from the end of a fade-out or of the sleep timer until `Playing` is 1 with a new `StartSerial`. */
export function isFinished(): boolean {
  return getSynthesizer().transport.isFinished;
}
