import { Fade } from '../dsp/fade';
import { Environment } from '../environments/environment';
import { EnvironmentKind } from '../kinds';
import { ToneFilter } from './tone-filter';

/** One environment generator of a voice. It runs only while its fade is not silent. */
export class EnvironmentLayer {
  readonly kind: EnvironmentKind;
  readonly generator: Environment;
  readonly toneFilter: ToneFilter;
  readonly fade: Fade;

  constructor(kind: EnvironmentKind, generator: Environment, centerHz: number, sampleRate: number) {
    this.kind = kind;
    this.generator = generator;
    this.toneFilter = new ToneFilter(centerHz, sampleRate);
    this.fade = new Fade(sampleRate);
  }

  jumpToTarget(): void {
    this.fade.jumpToTarget();
    this.toneFilter.resetState();
  }
}
