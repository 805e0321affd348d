import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { flushDenormal, interpolateLinear } from '../dsp/math';
import { getOnePoleCoefficient } from '../dsp/one-pole-filter';
import { RADIANS_PER_DEGREE } from '../dsp/smoothed-angle';
import { getDistanceCutoffHz, getDistanceGain, getRoomSend } from './distance';
import { Ear } from './ear';
import { EarResponseTable } from './ear-response';
import { Listener } from './listener';
import { MixBus } from './mix-bus';

// A side gain w gives the two channels a correlation of (1 - w²) / (1 + w²).
const STEREO_SIDE_GAIN: number = 0.75;
const BINAURAL_SIDE_GAIN: number = 0.5;
/** Below 1, so that a source at the side leaves some sound in the far channel. */
const MAX_PAN: number = 0.85;

/** Positions one mid and side source: distance, the room send, and stereo panning or binaural rendering. */
export class Spatializer {
  private readonly sampleRate: number;
  private readonly leftEar: Ear;
  private readonly rightEar: Ear;
  private readonly sideRamp: BlockRamp = new BlockRamp();
  private readonly roomSendRamp: BlockRamp = new BlockRamp();
  private readonly leftPanRamp: BlockRamp = new BlockRamp();
  private readonly rightPanRamp: BlockRamp = new BlockRamp();
  private distance: number = Infinity;
  private distanceGain: number = 0;
  private roomSend: number = 0;
  private lowPassCoefficient: number = 1;
  private midState: number = 0;
  private sideState: number = 0;

  constructor(sampleRate: number, earResponses: EarResponseTable) {
    this.sampleRate = sampleRate;
    this.leftEar = new Ear(earResponses);
    this.rightEar = new Ear(earResponses);
  }

  setDistance(distance: number): void {
    if (distance === this.distance) return;
    this.distance = distance;
    this.distanceGain = getDistanceGain(distance);
    this.roomSend = getRoomSend(distance);
    this.lowPassCoefficient = getOnePoleCoefficient(getDistanceCutoffHz(distance), this.sampleRate);
  }

  /** Adds the source in `bus.mid` and `bus.side`, at `azimuthDegrees` in the room, to the bus's outputs. */
  addBlock(gain: number, azimuthDegrees: number, listener: Listener, bus: MixBus): void {
    const binauralMix: number = listener.binauralMix;
    const sideGain: number = interpolateLinear(STEREO_SIDE_GAIN, BINAURAL_SIDE_GAIN, binauralMix);
    this.sideRamp.setEnd(sideGain);
    this.roomSendRamp.setEnd(gain * this.distanceGain * this.roomSend);
    this.writeChannelInputs(bus);

    const channelGain: number = (gain * this.distanceGain) / Math.sqrt(1 + sideGain * sideGain);
    const relativeDegrees: number = azimuthDegrees - listener.yawDegrees;
    this.addStereoBlock((1 - binauralMix) * channelGain, relativeDegrees, bus);
    const earGain: number = binauralMix * channelGain * Math.SQRT1_2;
    this.leftEar.addBlock(-relativeDegrees, earGain, bus.left);
    this.rightEar.addBlock(relativeDegrees, earGain, bus.right);
  }

  resetState(): void {
    this.leftEar.resetState();
    this.rightEar.resetState();
    this.roomSendRamp.end = this.leftPanRamp.end = this.rightPanRamp.end = 0;
    this.midState = this.sideState = 0;
  }

  /** Applies the distance low-pass, feeds the room, and writes each channel's signal where its ear reads it. */
  private writeChannelInputs(bus: MixBus): void {
    const mid: Float64Array = bus.mid;
    const side: Float64Array = bus.side;
    const roomInput: Float64Array = bus.roomInput;
    const leftInput: Float64Array = this.leftEar.delay.samples;
    const rightInput: Float64Array = this.rightEar.delay.samples;
    const inputOffset: i32 = this.leftEar.delay.inputOffset;
    const coefficient: number = this.lowPassCoefficient;
    const feedback: number = 1 - coefficient;
    const sideGainStep: number = this.sideRamp.step;
    const sendGainStep: number = this.roomSendRamp.step;
    let sideGain: number = this.sideRamp.start;
    let sendGain: number = this.roomSendRamp.start;
    let midState: number = this.midState;
    let sideState: number = this.sideState;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      midState = coefficient * mid[index] + feedback * midState;
      sideState = coefficient * side[index] + feedback * sideState;
      roomInput[index] += sendGain * midState;
      leftInput[inputOffset + index] = midState + sideGain * sideState;
      rightInput[inputOffset + index] = midState - sideGain * sideState;
      sideGain += sideGainStep;
      sendGain += sendGainStep;
    }
    this.midState = flushDenormal(midState);
    this.sideState = flushDenormal(sideState);
  }

  private addStereoBlock(gain: number, azimuthDegrees: number, bus: MixBus): void {
    if (gain === 0 && this.leftPanRamp.end === 0) return;
    const panAngle: number = 0.25 * Math.PI * (1 + MAX_PAN * Math.sin(azimuthDegrees * RADIANS_PER_DEGREE));
    this.leftPanRamp.setEnd(gain * Math.cos(panAngle));
    this.rightPanRamp.setEnd(gain * Math.sin(panAngle));
    this.leftPanRamp.addScaledBlock(this.leftEar.delay.samples, this.leftEar.delay.inputOffset, bus.left);
    this.rightPanRamp.addScaledBlock(this.rightEar.delay.samples, this.rightEar.delay.inputOffset, bus.right);
  }
}
