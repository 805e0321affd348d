import { Fade } from '../dsp/fade';
import { Random } from '../dsp/random';
import { SmoothedAngle, wrapDegrees } from '../dsp/smoothed-angle';
import { SmoothedParameter } from '../dsp/smoothed-parameter';
import { Motion } from '../motion/motion';
import { NoiseLoudness } from '../noise/noise-loudness';
import { LEVEL_RANGE } from '../ranges';
import { EarResponseTable } from '../spatial/ear-response';
import { Listener } from '../spatial/listener';
import { MixBus } from '../spatial/mix-bus';
import { Spatializer } from '../spatial/spatializer';
import { getNodeStatusIndex, NodeStatus } from '../status-layout';
import { LevelMeter } from './level-meter';
import { NodeSettings } from './node-settings';
import { Source } from './source';

const LEVEL_SMOOTHING_SECONDS: number = 0.03;
const POSITION_SMOOTHING_SECONDS: number = 0.06;

/** A square law that is 1 at the default level. */
function getLevelGain(level: number): number {
  const ratio: number = level / LEVEL_RANGE.defaultValue;
  return ratio * ratio;
}

/** One sounding node: its source, motion, level and position. */
export class Voice {
  /** Switching the fade off releases the voice. */
  readonly fade: Fade;
  private readonly source: Source;
  private readonly motion: Motion;
  private readonly meter: LevelMeter;
  private readonly spatializer: Spatializer;
  private readonly level: SmoothedParameter;
  private readonly distance: SmoothedParameter;
  private readonly azimuth: SmoothedAngle;
  private previousGain: number = 0;

  constructor(sampleRate: number, random: Random, noiseLoudness: NoiseLoudness, earResponses: EarResponseTable) {
    this.fade = new Fade(sampleRate);
    this.motion = new Motion(sampleRate, random.createStream());
    this.source = new Source(sampleRate, random, noiseLoudness);
    this.meter = new LevelMeter(sampleRate);
    this.spatializer = new Spatializer(sampleRate, earResponses);
    this.level = new SmoothedParameter(LEVEL_SMOOTHING_SECONDS, sampleRate);
    this.distance = new SmoothedParameter(POSITION_SMOOTHING_SECONDS, sampleRate);
    this.azimuth = new SmoothedAngle(POSITION_SMOOTHING_SECONDS, sampleRate);
  }

  /** Fades a new node in. The voice must be silent. */
  startNode(settings: NodeSettings): void {
    this.setTargets(settings);
    this.jumpToTargets();
    this.motion.restartCycle();
    this.fade.isOn = true;
  }

  setTargets(settings: NodeSettings): void {
    this.source.setTargets(settings);
    this.motion.setKind(settings.motion);
    this.motion.periodSeconds = settings.motionPeriodSeconds;
    this.level.target = settings.level;
    this.distance.target = settings.distance;
    this.azimuth.setTargetDegrees(settings.azimuthDegrees);
  }

  /** Ends every glide and fade at once. Call it only while the voice cannot be heard. */
  jumpToTargets(): void {
    this.fade.jumpToTarget();
    this.source.jumpToTargets();
    this.motion.jumpToTargets();
    this.level.jumpToTarget();
    this.distance.jumpToTarget();
    this.azimuth.jumpToTarget();
    this.meter.resetState();
    this.spatializer.resetState();
    this.previousGain = 0;
  }

  /** Adds one block to `bus`. Returns false when the voice made no sound. */
  addBlock(fadeSeconds: number, listener: Listener, bus: MixBus): boolean {
    if (this.fade.isSilent()) return false;
    this.fade.advanceBlock(fadeSeconds);
    this.motion.advanceBlock();
    this.azimuth.nextValue();
    this.spatializer.setDistance(this.distance.nextValue());
    const gain: number = this.fade.getEqualPowerGain() * this.motion.gain * getLevelGain(this.level.nextValue());
    const isMuted: boolean = gain === 0 && this.previousGain === 0;
    this.previousGain = gain;
    if (isMuted) this.source.jumpToTargets();
    if (isMuted || !this.source.renderBlock(this.motion.tilt, bus)) {
      this.meter.resetState();
      this.spatializer.resetState();
      return false;
    }
    this.meter.measureBlock(bus.mid);
    this.spatializer.addBlock(gain, this.getAzimuthDegrees(), listener, bus);
    return true;
  }

  writeStatus(status: Float64Array, slotIndex: i32): void {
    status[getNodeStatusIndex(slotIndex, NodeStatus.Level)] = this.fade.isOn ? this.meter.getLevel() : 0;
    status[getNodeStatusIndex(slotIndex, NodeStatus.AzimuthDegrees)] = this.getAzimuthDegrees();
    status[getNodeStatusIndex(slotIndex, NodeStatus.MotionGain)] = this.motion.gain;
    status[getNodeStatusIndex(slotIndex, NodeStatus.MotionTilt)] = this.motion.tilt;
  }

  private getAzimuthDegrees(): number {
    return wrapDegrees(this.azimuth.value + this.motion.azimuthDegrees);
  }
}
