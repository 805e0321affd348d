import { Fade } from '../dsp/fade';
import { RADIANS_PER_DEGREE, SmoothedAngle, wrapSignedDegrees } from '../dsp/smoothed-angle';
import { OutputModeKind } from '../kinds';
import { Parameter } from '../parameter-layout';
import { decodeEnum, decodeFlag, decodeSerial } from '../parameter-values';

const MODE_CROSSFADE_SECONDS: number = 0.3;
/** Bridges the interval between two samples of the motion sensor. */
const YAW_SMOOTHING_SECONDS: number = 0.03;
/** The reference follows the head this slowly, which cancels sensor drift and a change of posture. */
const REFERENCE_DRIFT_SECONDS: number = 120;

/** The output mode and the direction of the listener's head. */
export class Listener {
  /** 0 is stereo panning and 1 is binaural rendering. */
  binauralMix: number = 0;
  /** Clockwise, from -180 to 180. It is 0 unless the mode is head-tracked. */
  yawDegrees: number = 0;
  private readonly binauralFade: Fade;
  private readonly smoothedYaw: SmoothedAngle;
  private readonly reference: SmoothedAngle;
  private deviceYawDegrees: number = 0;
  private isTracking: boolean = false;
  private recenterSerial: number = 0;

  constructor(sampleRate: number) {
    this.binauralFade = new Fade(sampleRate);
    this.smoothedYaw = new SmoothedAngle(YAW_SMOOTHING_SECONDS, sampleRate);
    this.reference = new SmoothedAngle(REFERENCE_DRIFT_SECONDS, sampleRate);
  }

  applyParameters(parameters: Float64Array): void {
    const mode: i32 = decodeEnum(parameters[Parameter.OutputMode], OutputModeKind.HeadTracked);
    const recenterSerial: number = decodeSerial(parameters[Parameter.RecenterSerial]);
    if (!this.isTracking || recenterSerial !== this.recenterSerial) this.reference.jumpToTarget();
    this.recenterSerial = recenterSerial;
    this.isTracking = mode === OutputModeKind.HeadTracked;
    // Summing the ears to mono would turn their time difference into a comb filter.
    this.binauralFade.isOn = mode !== OutputModeKind.Stereo && !decodeFlag(parameters[Parameter.Mono]);
  }

  /** `radians` is positive leftward. A value that is not finite is ignored. */
  setDeviceYaw(radians: number): void {
    if (!isFinite(radians)) return;
    this.deviceYawDegrees = wrapSignedDegrees(-radians / RADIANS_PER_DEGREE);
    this.reference.setTargetDegrees(this.deviceYawDegrees);
  }

  /** Playback starts with the head's current direction as straight ahead. */
  jumpToTargets(): void {
    this.binauralFade.jumpToTarget();
    this.reference.jumpToTarget();
  }

  advanceBlock(): void {
    this.binauralFade.advanceBlock(MODE_CROSSFADE_SECONDS);
    this.binauralMix = this.binauralFade.getEasedGain();
    this.smoothedYaw.setTargetDegrees(this.isTracking ? this.deviceYawDegrees - this.reference.nextValue() : 0);
    this.yawDegrees = wrapSignedDegrees(this.smoothedYaw.nextValue());
  }
}
