import { BLOCK_FRAME_COUNT } from '../../constants';
import { BlockRamp } from '../../dsp/block-ramp';
import { interpolateExponential } from '../../dsp/math';
import { SmoothedParameter } from '../../dsp/smoothed-parameter';
import { Parameter } from '../../parameter-layout';
import { ECHO_RANGE, ROOM_SIZE_RANGE } from '../../ranges';
import { MixBus } from '../mix-bus';
import { Diffuser } from './diffuser';
import { EarlyReflections } from './early-reflections';
import { FeedbackNetwork } from './feedback-network';

const ECHO_SMOOTHING_SECONDS: number = 0.05;
/** Slow enough that the steps of the loop gains from block to block are inaudible. */
const SIZE_SMOOTHING_SECONDS: number = 0.3;
// The time in which low frequencies decay by 60 dB.
const SHORTEST_DECAY_SECONDS: number = 0.3;
const LONGEST_DECAY_SECONDS: number = 6;
const SMALLEST_DELAY_SCALE: number = 0.2;
/** At echo 1, a source at the default distance has equal direct and reverberant power. */
const FULL_ECHO_GAIN: number = Math.SQRT1_2;
/** After this many decay times without input, the tail has fallen by 90 dB and processing stops. */
const TAIL_DECAY_TIME_COUNT: number = 1.5;

/** The room that all sources share. It costs nothing at echo 0, or once its tail has ended. */
export class Room {
  private readonly blockSeconds: number;
  private readonly size: SmoothedParameter;
  private readonly echo: SmoothedParameter;
  private readonly diffuser: Diffuser;
  private readonly earlyReflections: EarlyReflections;
  private readonly network: FeedbackNetwork;
  private readonly echoRamp: BlockRamp = new BlockRamp();
  private readonly input: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private readonly left: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private readonly right: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private appliedSize: number = Infinity;
  private delayScale: number = 1;
  private decaySeconds: number = 0;
  private remainingTailSeconds: number = 0;
  private isRunning: boolean = false;

  constructor(sampleRate: number) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.size = new SmoothedParameter(SIZE_SMOOTHING_SECONDS, sampleRate);
    this.echo = new SmoothedParameter(ECHO_SMOOTHING_SECONDS, sampleRate);
    this.diffuser = new Diffuser(sampleRate);
    this.earlyReflections = new EarlyReflections(sampleRate);
    this.network = new FeedbackNetwork(sampleRate);
  }

  applyParameters(parameters: Float64Array): void {
    this.size.target = ROOM_SIZE_RANGE.clampValue(parameters[Parameter.RoomSize]);
    this.echo.target = ECHO_RANGE.clampValue(parameters[Parameter.Echo]);
  }

  /** Also discards the tail. */
  jumpToTargets(): void {
    this.size.jumpToTarget();
    this.echo.jumpToTarget();
    this.remainingTailSeconds = 0;
    this.isRunning = false;
  }

  /** Adds the response to `bus.roomInput` to the bus's outputs. `hasInput` is false while no source sounds. */
  addBlock(hasInput: boolean, bus: MixBus): void {
    this.setSize(this.size.nextValue());
    // Echo scales the input and the output equally, so that neither starting nor stopping the room is abrupt.
    this.echoRamp.setEnd(Math.sqrt(FULL_ECHO_GAIN * this.echo.nextValue()));
    this.remainingTailSeconds = hasInput
      ? TAIL_DECAY_TIME_COUNT * this.decaySeconds
      : this.remainingTailSeconds - this.blockSeconds;
    const wasRunning: boolean = this.isRunning;
    this.isRunning = this.remainingTailSeconds > 0 && !this.echoRamp.isZero();
    if (!this.isRunning) return;
    if (!wasRunning) this.clearTail();

    this.input.fill(0);
    this.echoRamp.addScaledBlock(bus.roomInput, 0, this.input);
    this.diffuser.processBlock(this.delayScale, this.input);
    this.earlyReflections.renderBlock(this.delayScale, this.input, this.left, this.right);
    this.network.addBlock(this.input, this.left, this.right);
    this.echoRamp.addScaledBlock(this.left, 0, bus.left);
    this.echoRamp.addScaledBlock(this.right, 0, bus.right);
  }

  private setSize(size: number): void {
    if (size === this.appliedSize) return;
    this.appliedSize = size;
    this.delayScale = interpolateExponential(SMALLEST_DELAY_SCALE, 1, size);
    this.decaySeconds = interpolateExponential(SHORTEST_DECAY_SECONDS, LONGEST_DECAY_SECONDS, size);
    this.network.setDecay(this.delayScale, this.decaySeconds);
  }

  private clearTail(): void {
    this.diffuser.resetState(this.delayScale);
    this.earlyReflections.resetState(this.delayScale);
    this.network.resetState();
  }
}
