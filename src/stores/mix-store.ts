import { MAX_NODE_COUNT } from '@synth/constants';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { EqualizerSettings } from '@/models/equalizer-settings';
import { EMPTY_MIX, isMixEmpty, type Mix } from '@/models/mix';
import type { MusicSettings } from '@/models/music-settings';
import { DEFAULT_NODE_SETTINGS, type NodeSettings, type SoundNode } from '@/models/sound-node';
import type { SpaceSettings } from '@/models/space-settings';
import { type MixSource, type WorkingMix, workingMixSchema } from '@/models/working-mix';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

const MAX_UNDO_COUNT = 100;

export interface MixState extends WorkingMix {
  undoStack: WorkingMix[];
  /** Returns the new node's id, or `null` when the mix already has `MAX_NODE_COUNT` nodes. */
  addNode(settings?: Partial<NodeSettings>): string | null;
  updateNode(nodeId: string, changes: Partial<NodeSettings>): void;
  removeNode(nodeId: string): void;
  updateMusic(changes: Partial<MusicSettings>): void;
  updateSpace(changes: Partial<SpaceSettings>): void;
  updateEqualizer(changes: Partial<EqualizerSettings>): void;
  /** Replaces the mix. Its nodes get new ids, so the engine crossfades to them. */
  loadMix(mix: Mix, source: MixSource | null): void;
  /** Records that the mix now equals the saved preset `source`. */
  markSaved(source: MixSource): void;
  /** Follows a rename of the preset `presetId`, or its deletion when `source` is `null`, in the undo stack too. */
  replaceSource(presetId: string, source: MixSource | null): void;
  /** The changes between `startGesture` and `finishGesture` form one undo step. */
  startGesture(): void;
  finishGesture(): void;
  undoChange(): void;
}

/** Returns the defaults for a removed node, whose component's selectors run once more before it unmounts. */
export function getNodeSettings(state: WorkingMix, nodeId: string): NodeSettings {
  return state.mix.nodes.find((node) => node.id === nodeId) ?? DEFAULT_NODE_SETTINGS;
}

function assignOrder(nodes: SoundNode[]): SoundNode[] {
  return nodes.map((node, order) => ({ ...node, order }));
}

function hasChanges<Value extends object>(value: Value, changes: Partial<Value>): boolean {
  return JSON.stringify({ ...value, ...changes }) !== JSON.stringify(value);
}

export function createMixStore(storage: StoreStorage, createUuid: () => string): PersistedStore<MixState> {
  let gesturePhase: 'idle' | 'started' | 'recorded' = 'idle';

  return createStore<MixState>()(
    persist(
      (set, get) => {
        function commitChange(next: WorkingMix): void {
          const { mix, source, isModified, undoStack } = get();
          if (gesturePhase === 'recorded') {
            set(next);
            return;
          }
          if (gesturePhase === 'started') gesturePhase = 'recorded';
          set({ ...next, undoStack: [...undoStack, { mix, source, isModified }].slice(-MAX_UNDO_COUNT) });
        }

        function editMix(changes: Partial<Mix>): void {
          const mix = { ...get().mix, ...changes };
          // A mix whose last sound was removed no longer derives from its preset.
          commitChange({ mix, source: isMixEmpty(mix) ? null : get().source, isModified: true });
        }

        function editSection<Section extends 'music' | 'space' | 'eq'>(
          section: Section,
          changes: Partial<Mix[Section]>,
        ): void {
          const settings = get().mix[section];
          if (hasChanges(settings, changes)) editMix({ [section]: { ...settings, ...changes } });
        }

        return {
          mix: EMPTY_MIX,
          source: null,
          isModified: false,
          undoStack: [],

          addNode(settings) {
            const { nodes } = get().mix;
            if (nodes.length >= MAX_NODE_COUNT) return null;
            const id = createUuid();
            editMix({ nodes: [...nodes, { ...DEFAULT_NODE_SETTINGS, ...settings, id, order: nodes.length }] });
            return id;
          },

          updateNode(nodeId, changes) {
            const { nodes } = get().mix;
            const target = nodes.find((node) => node.id === nodeId);
            if (!target || !hasChanges<NodeSettings>(target, changes)) return;
            editMix({ nodes: nodes.map((node) => (node === target ? { ...node, ...changes } : node)) });
          },

          removeNode(nodeId) {
            editMix({ nodes: assignOrder(get().mix.nodes.filter((node) => node.id !== nodeId)) });
          },

          updateMusic: (changes) => editSection('music', changes),
          updateSpace: (changes) => editSection('space', changes),
          updateEqualizer: (changes) => editSection('eq', changes),

          loadMix({ nodes, music, space, eq }, source) {
            gesturePhase = 'idle';
            const loadedNodes = assignOrder(nodes).map((node) => ({ ...node, id: createUuid() }));
            commitChange({ mix: { nodes: loadedNodes, music, space, eq }, source, isModified: false });
          },

          markSaved(source) {
            // Earlier states of the same preset now differ from what is saved.
            const undoStack = get().undoStack.map((entry) =>
              entry.source?.presetId === source.presetId ? { ...entry, isModified: true } : entry,
            );
            set({ source, isModified: false, undoStack });
          },

          replaceSource(presetId, source) {
            const getSource = (entry: WorkingMix): MixSource | null =>
              entry.source?.presetId === presetId ? source : entry.source;
            const undoStack = get().undoStack.map((entry) => ({ ...entry, source: getSource(entry) }));
            set({ source: getSource(get()), undoStack });
          },

          startGesture() {
            gesturePhase = 'started';
          },

          finishGesture() {
            gesturePhase = 'idle';
          },

          undoChange() {
            gesturePhase = 'idle';
            const { undoStack } = get();
            set({ ...undoStack.at(-1), undoStack: undoStack.slice(0, -1) });
          },
        };
      },
      createPersistOptions<MixState>('working-mix', workingMixSchema, storage),
    ),
  );
}
