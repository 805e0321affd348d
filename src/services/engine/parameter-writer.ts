import { MAX_NODE_COUNT } from '@synth/constants';
import { getNodeParameterIndex, NodeParameter, PARAMETER_COUNT } from '@synth/parameter-layout';
import type { NodeSettings } from '@/models/sound-node';
import type { AudioHost } from './audio-host';
import { encodeNode } from './parameter-encoding';

const MAX_INITIAL_SERIAL = 2 ** 30;

/** Owns the parameter buffer and the assignment of node ids to its slots. */
export class ParameterWriter {
  /** The node id of each slot, or `null` for an empty slot. */
  readonly slotNodeIds: (string | null)[] = new Array(MAX_NODE_COUNT).fill(null);
  private readonly host: AudioHost;
  private readonly parameters = new Float64Array(PARAMETER_COUNT);
  // The native synthesizer outlives a JavaScript reload, and ignores a serial that equals its previous one.
  private lastSerial = Math.floor(Math.random() * MAX_INITIAL_SERIAL);
  private updateDepth = 0;

  constructor(host: AudioHost) {
    this.host = host;
  }

  createSerial(): number {
    this.lastSerial += 1;
    return this.lastSerial;
  }

  /** Runs `applyChanges`, then writes the buffer to the host. Nested calls share one write. */
  updateParameters(applyChanges: (parameters: Float64Array) => void): void {
    this.updateDepth += 1;
    try {
      applyChanges(this.parameters);
    } finally {
      this.updateDepth -= 1;
    }
    if (this.updateDepth === 0) this.host.writeParameters(this.parameters);
  }

  /** A known `nodeId` keeps its slot and serial, so its sound glides. A new one gets a new serial, so it fades in. */
  setNode(nodeId: string, settings: NodeSettings): void {
    const slotIndex = this.slotNodeIds.indexOf(this.slotNodeIds.includes(nodeId) ? nodeId : null);
    if (slotIndex === -1) throw new RangeError(`Cannot add node "${nodeId}": all ${MAX_NODE_COUNT} slots are in use.`);
    this.slotNodeIds[slotIndex] = nodeId;
    this.updateParameters((parameters) => {
      const serial = parameters[getNodeParameterIndex(slotIndex, NodeParameter.Serial)] || this.createSerial();
      encodeNode(parameters, slotIndex, serial, settings);
    });
  }

  removeNode(nodeId: string): void {
    const slotIndex = this.slotNodeIds.indexOf(nodeId);
    if (slotIndex === -1) return;
    this.slotNodeIds[slotIndex] = null;
    this.updateParameters((parameters) => {
      parameters[getNodeParameterIndex(slotIndex, NodeParameter.Serial)] = 0;
    });
  }
}
