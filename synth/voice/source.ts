import { Fade } from '../dsp/fade';
import { interpolateLinear } from '../dsp/math';
import { Random } from '../dsp/random';
import { SmoothedParameter } from '../dsp/smoothed-parameter';
import { EnvironmentControls } from '../environments/environment';
import { ColoredNoise } from '../noise/colored-noise';
import { getNoiseSlopeDbPerOctave } from '../noise/noise-color';
import { NoiseLoudness } from '../noise/noise-loudness';
import { MixBus } from '../spatial/mix-bus';
import { createEnvironmentLayers } from './environment-catalog';
import { EnvironmentLayer } from './environment-layer';
import { NodeSettings } from './node-settings';

const TONE_SMOOTHING_SECONDS: number = 0.08;
const ENVIRONMENT_SMOOTHING_SECONDS: number = 0.1;
const CROSSFADE_SECONDS: number = 0.8;
/** Makes the environment 9 dB louder than the noise at mix 1, and 9 dB quieter at mix 0.25. */
const ENVIRONMENT_MIX_EXPONENT: number = 1.5;

/** The sound of one node before its level and position: noise plus an environment. */
export class Source {
  private readonly noise: ColoredNoise;
  private readonly noiseFade: Fade;
  private readonly layers: EnvironmentLayer[];
  private readonly controls: EnvironmentControls = new EnvironmentControls();
  private readonly color: SmoothedParameter;
  private readonly tilt: SmoothedParameter;
  private readonly width: SmoothedParameter;
  private readonly amount: SmoothedParameter;
  private readonly position: SmoothedParameter;
  private readonly restlessness: SmoothedParameter;
  private readonly environmentMixGain: SmoothedParameter;

  constructor(sampleRate: number, random: Random, noiseLoudness: NoiseLoudness) {
    this.noise = new ColoredNoise(sampleRate, random, noiseLoudness);
    this.noiseFade = new Fade(sampleRate);
    this.layers = createEnvironmentLayers(sampleRate, random);
    this.color = new SmoothedParameter(TONE_SMOOTHING_SECONDS, sampleRate);
    this.tilt = new SmoothedParameter(TONE_SMOOTHING_SECONDS, sampleRate);
    this.width = new SmoothedParameter(TONE_SMOOTHING_SECONDS, sampleRate);
    this.amount = new SmoothedParameter(ENVIRONMENT_SMOOTHING_SECONDS, sampleRate);
    this.position = new SmoothedParameter(ENVIRONMENT_SMOOTHING_SECONDS, sampleRate);
    this.restlessness = new SmoothedParameter(ENVIRONMENT_SMOOTHING_SECONDS, sampleRate);
    this.environmentMixGain = new SmoothedParameter(ENVIRONMENT_SMOOTHING_SECONDS, sampleRate);
  }

  setTargets(settings: NodeSettings): void {
    this.noiseFade.isOn = settings.isNoiseOn;
    const isEnvironmentMuted: boolean = settings.isNoiseOn && settings.environmentMix === 0;
    for (let index: i32 = 0; index < this.layers.length; index++) {
      this.layers[index].fade.isOn = !isEnvironmentMuted && this.layers[index].kind === settings.environment;
    }
    this.color.target = settings.color;
    this.tilt.target = settings.tilt;
    this.width.target = settings.width;
    this.amount.target = settings.environmentAmount;
    this.position.target = settings.environmentPosition;
    this.restlessness.target = settings.environmentRestlessness;
    this.environmentMixGain.target = Math.pow(2 * settings.environmentMix, ENVIRONMENT_MIX_EXPONENT);
  }

  jumpToTargets(): void {
    this.noise.resetState();
    this.noiseFade.jumpToTarget();
    for (let index: i32 = 0; index < this.layers.length; index++) this.layers[index].jumpToTarget();
    this.color.jumpToTarget();
    this.tilt.jumpToTarget();
    this.width.jumpToTarget();
    this.amount.jumpToTarget();
    this.position.jumpToTarget();
    this.restlessness.jumpToTarget();
    this.environmentMixGain.jumpToTarget();
  }

  /** Overwrites `bus.mid` and `bus.side`. Returns false when neither noise nor an environment is on. */
  renderBlock(motionTilt: number, bus: MixBus): boolean {
    const color: number = this.color.nextValue();
    const tilt: number = this.tilt.nextValue() + motionTilt;
    const width: number = this.width.nextValue();
    const hasNoise: boolean = !this.noiseFade.isSilent() || this.noise.isRinging();
    if (hasNoise) {
      this.noiseFade.advanceBlock(CROSSFADE_SECONDS);
      this.noise.setSpectrum(getNoiseSlopeDbPerOctave(color, tilt), width);
      this.noise.renderBlock(this.noiseFade.getEqualPowerGain(), bus.mid, bus.side);
    } else {
      bus.mid.fill(0);
      bus.side.fill(0);
    }
    const hasEnvironment: boolean = this.addEnvironments(tilt, width, bus);
    return hasNoise || hasEnvironment;
  }

  private addEnvironments(tilt: number, width: number, bus: MixBus): boolean {
    this.controls.amount = this.amount.nextValue();
    this.controls.position = this.position.nextValue();
    this.controls.restlessness = this.restlessness.nextValue();
    // Without noise, the environment plays at the node's level whatever the mix.
    const gain: number = interpolateLinear(1, this.environmentMixGain.nextValue(), this.noiseFade.position);
    let hasEnvironment: boolean = false;
    for (let index: i32 = 0; index < this.layers.length; index++) {
      const layer: EnvironmentLayer = this.layers[index];
      if (layer.fade.isSilent()) continue;
      hasEnvironment = true;
      layer.fade.advanceBlock(CROSSFADE_SECONDS);
      layer.generator.renderBlock(this.controls, bus.environmentMid, bus.environmentSide);
      layer.toneFilter.addBlock(gain * layer.fade.getEqualPowerGain(), tilt, width, bus);
    }
    return hasEnvironment;
  }
}
