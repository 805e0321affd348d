import { SpectrumAnalyzer } from './analysis/spectrum-analyzer';
import { BLOCK_FRAME_COUNT } from './constants';
import { Random } from './dsp/random';
import { SmoothedParameter } from './dsp/smoothed-parameter';
import { Music } from './music/music';
import { ChannelMixer } from './output/channel-mixer';
import { Equalizer } from './output/equalizer';
import { Limiter } from './output/limiter';
import { Transport } from './output/transport';
import { getVolumeGain } from './output/volume-taper';
import { Parameter } from './parameter-layout';
import { decodeFlag } from './parameter-values';
import { VOLUME_RANGE } from './ranges';
import { Listener } from './spatial/listener';
import { MixBus } from './spatial/mix-bus';
import { Room } from './spatial/room/room';
import { Status } from './status-layout';
import { NodeMixer } from './voice/node-mixer';

const VOLUME_SMOOTHING_SECONDS: number = 0.03;
/** The gain from each channel of the music to the room. */
const MUSIC_ROOM_SEND: number = 0.5;

/** The whole signal chain: nodes and music, room, equalizer, mono and balance, volume, limiter, and fades. */
export class Synthesizer {
  readonly listener: Listener;
  readonly transport: Transport;
  private readonly bus: MixBus;
  private readonly status: Float64Array;
  private readonly nodes: NodeMixer;
  private readonly music: Music;
  private readonly room: Room;
  private readonly equalizer: Equalizer;
  private readonly analyzer: SpectrumAnalyzer;
  private readonly channelMixer: ChannelMixer;
  private readonly volumeGain: SmoothedParameter;
  private readonly limiter: Limiter;
  private readonly musicLeft: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private readonly musicRight: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private readonly analyzerInput: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private hasParameters: boolean = false;
  private isSpectrumEnabled: boolean = false;

  /** Each block's output is left in `bus.left` and `bus.right`. */
  constructor(sampleRate: number, seed: i32, bus: MixBus, status: Float64Array) {
    const random = new Random(seed);
    this.listener = new Listener(sampleRate);
    this.transport = new Transport(sampleRate);
    this.bus = bus;
    this.status = status;
    this.nodes = new NodeMixer(sampleRate, random.createStream());
    this.music = new Music(sampleRate, random.createStream());
    this.room = new Room(sampleRate);
    this.equalizer = new Equalizer(sampleRate);
    this.analyzer = new SpectrumAnalyzer(sampleRate);
    this.channelMixer = new ChannelMixer(sampleRate);
    this.volumeGain = new SmoothedParameter(VOLUME_SMOOTHING_SECONDS, sampleRate);
    this.limiter = new Limiter(sampleRate);
    status.fill(0);
    this.analyzer.resetState(status);
    this.writeStatus();
  }

  applyParameters(parameters: Float64Array): void {
    this.hasParameters = true;
    this.transport.applyParameters(parameters);
    this.listener.applyParameters(parameters);
    this.nodes.applyParameters(parameters);
    this.music.applyParameters(parameters);
    this.room.applyParameters(parameters);
    this.equalizer.applyParameters(parameters);
    this.channelMixer.applyParameters(parameters);
    this.volumeGain.target = getVolumeGain(VOLUME_RANGE.clampValue(parameters[Parameter.Volume]));
    const isSpectrumEnabled: boolean = decodeFlag(parameters[Parameter.SpectrumEnabled]);
    if (this.isSpectrumEnabled && !isSpectrumEnabled) this.analyzer.resetState(this.status);
    this.isSpectrumEnabled = isSpectrumEnabled;
  }

  renderBlock(): void {
    this.bus.clearSums();
    if (this.hasParameters && !this.transport.isFinished) this.renderMix();
    this.status[Status.RenderedFrameCount] += BLOCK_FRAME_COUNT as number;
    this.writeStatus();
  }

  private renderMix(): void {
    const bus: MixBus = this.bus;
    if (this.transport.isStarting()) this.jumpToTargets();
    this.listener.advanceBlock();
    const hasNodeSound: boolean = this.nodes.addBlock(this.listener, bus);
    const hasMusic: boolean = this.addMusic();
    const hasSound: boolean = hasNodeSound || hasMusic;
    this.room.addBlock(hasSound, bus);
    this.equalizer.processBlock(bus.left, bus.right);
    if (this.isSpectrumEnabled) this.analyzeMix();
    this.channelMixer.processBlock(bus.left, bus.right);
    const volumeGain: number = this.volumeGain.nextValue();
    const transportGain: number = this.transport.nextGain();
    this.limiter.processBlock(volumeGain, transportGain, bus.left, bus.right);
    if (hasSound && volumeGain * transportGain > 0)
      this.status[Status.AudibleFrameCount] += BLOCK_FRAME_COUNT as number;
  }

  /** Applies the edits made while paused, so that playback does not start with a transition from the old mix. */
  private jumpToTargets(): void {
    this.listener.jumpToTargets();
    this.nodes.jumpToTargets();
    this.music.jumpToTargets();
    this.room.jumpToTargets();
    this.equalizer.jumpToTargets();
    this.channelMixer.jumpToTargets();
    this.volumeGain.jumpToTarget();
    this.limiter.resetState();
    this.analyzer.resetState(this.status);
  }

  private addMusic(): boolean {
    const musicLeft: Float64Array = this.musicLeft;
    const musicRight: Float64Array = this.musicRight;
    if (!this.music.renderBlock(musicLeft, musicRight)) return false;
    const left: Float64Array = this.bus.left;
    const right: Float64Array = this.bus.right;
    const roomInput: Float64Array = this.bus.roomInput;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const leftSample: number = musicLeft[index];
      const rightSample: number = musicRight[index];
      left[index] += leftSample;
      right[index] += rightSample;
      roomInput[index] += MUSIC_ROOM_SEND * (leftSample + rightSample);
    }
    return true;
  }

  /** The spectrum precedes volume and fades, so that it stays visible at night-time volumes. */
  private analyzeMix(): void {
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      this.analyzerInput[index] = 0.5 * (this.bus.left[index] + this.bus.right[index]);
    }
    this.analyzer.analyzeBlock(this.analyzerInput, this.status);
  }

  private writeStatus(): void {
    this.status[Status.HeadYawDegrees] = this.listener.yawDegrees;
    this.transport.timer.writeStatus(this.status);
    this.nodes.writeStatus(this.status);
    this.music.writeStatus(this.status);
  }
}
