import { Fade } from '../dsp/fade';
import { Parameter } from '../parameter-layout';
import { decodeFlag, decodeSerial } from '../parameter-values';
import { TRANSPORT_FADE_SECONDS_RANGE } from '../ranges';
import { SleepTimer } from './sleep-timer';

/** Play, pause and the sleep timer, as one gain. */
export class Transport {
  /** True from the end of a fade-out or of the sleep timer until the next start. */
  isFinished: boolean = false;
  readonly timer: SleepTimer;
  private readonly fade: Fade;
  private fadeSeconds: number = TRANSPORT_FADE_SECONDS_RANGE.defaultValue;
  private startSerial: number = 0;
  private wasFadingOut: boolean = false;

  constructor(sampleRate: number) {
    this.timer = new SleepTimer(sampleRate);
    this.fade = new Fade(sampleRate);
  }

  applyParameters(parameters: Float64Array): void {
    this.timer.applyParameters(parameters);
    this.fadeSeconds = TRANSPORT_FADE_SECONDS_RANGE.clampValue(parameters[Parameter.TransportFadeSeconds]);
    this.fade.isOn = decodeFlag(parameters[Parameter.Playing]);
    const startSerial: number = decodeSerial(parameters[Parameter.StartSerial]);
    if (!this.fade.isOn || startSerial === this.startSerial) return;
    this.startSerial = startSerial;
    this.isFinished = false;
    // A fade-out in progress is still being heard, so it reverses. After any other block, the host had stopped output.
    if (!this.wasFadingOut) this.fade.position = 0;
  }

  /** True when the next block fades in from silence. */
  isStarting(): boolean {
    return this.fade.isOn && this.fade.position === 0;
  }

  /** Returns the gain at the end of the next block. */
  nextGain(): number {
    if (this.isStarting()) this.timer.jumpToTarget();
    this.wasFadingOut = !this.fade.isOn;
    this.fade.advanceBlock(this.fadeSeconds);
    if (this.fade.isOn && this.timer.advanceBlock()) this.fade.position = 0;
    this.isFinished = this.fade.position === 0;
    return this.fade.getEasedGain() * this.timer.getGain();
  }
}
