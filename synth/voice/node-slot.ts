import { Listener } from '../spatial/listener';
import { MixBus } from '../spatial/mix-bus';
import { NodeSettings } from './node-settings';
import { Voice } from './voice';

const CROSSFADE_SECONDS: number = 1.2;
/** The fade-in of a node that replaces nothing. */
const ONSET_SECONDS: number = 0.25;
/** The fade-out of a voice that a further node is waiting for. */
const VOICE_STEALING_SECONDS: number = 0.1;

/** Two voices that take turns, so that a slot's previous node fades out, with frozen settings, under its next one. */
export class NodeSlot {
  private readonly slotIndex: i32;
  private readonly settings: NodeSettings = new NodeSettings();
  private currentVoice: Voice;
  private spareVoice: Voice;
  /** The serial of the node that `currentVoice` plays; 0 once that voice is released. */
  private playingSerial: number = 0;

  constructor(slotIndex: i32, firstVoice: Voice, secondVoice: Voice) {
    this.slotIndex = slotIndex;
    this.currentVoice = firstVoice;
    this.spareVoice = secondVoice;
  }

  applyParameters(parameters: Float64Array): void {
    this.settings.readSlot(parameters, this.slotIndex);
    if (this.playingSerial === 0) return;
    if (this.settings.serial === this.playingSerial) {
      this.currentVoice.setTargets(this.settings);
      return;
    }
    this.currentVoice.fade.isOn = false;
    this.playingSerial = 0;
    // The next node takes the spare voice, so that must be the quieter one.
    if (this.currentVoice.fade.position < this.spareVoice.fade.position) this.swapVoices();
  }

  jumpToTargets(): void {
    this.spareVoice.jumpToTargets();
    this.startWaitingNode();
    this.spareVoice.jumpToTargets();
    this.currentVoice.jumpToTargets();
  }

  isReleasing(): boolean {
    return !this.spareVoice.fade.isSilent() || (this.playingSerial === 0 && !this.currentVoice.fade.isSilent());
  }

  /** Adds one block to `bus`, and returns whether it has sound. `isCrossfading` is true while any slot is releasing. */
  addBlock(isCrossfading: boolean, listener: Listener, bus: MixBus): boolean {
    this.startWaitingNode();
    const currentFadeSeconds: number = isCrossfading ? CROSSFADE_SECONDS : ONSET_SECONDS;
    const spareFadeSeconds: number = this.hasWaitingNode() ? VOICE_STEALING_SECONDS : CROSSFADE_SECONDS;
    const hasCurrentSound: boolean = this.currentVoice.addBlock(currentFadeSeconds, listener, bus);
    const hasSpareSound: boolean = this.spareVoice.addBlock(spareFadeSeconds, listener, bus);
    return hasCurrentSound || hasSpareSound;
  }

  writeStatus(status: Float64Array): void {
    this.currentVoice.writeStatus(status, this.slotIndex);
  }

  private hasWaitingNode(): boolean {
    return this.settings.serial !== this.playingSerial;
  }

  private startWaitingNode(): void {
    if (!this.hasWaitingNode() || !this.spareVoice.fade.isSilent()) return;
    this.swapVoices();
    this.currentVoice.startNode(this.settings);
    this.playingSerial = this.settings.serial;
  }

  private swapVoices(): void {
    const voice: Voice = this.currentVoice;
    this.currentVoice = this.spareVoice;
    this.spareVoice = voice;
  }
}
