import { MAX_NODE_COUNT } from '@synth/constants';
import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { EqualizerSettings } from '@/models/equalizer-settings';
import { EMPTY_MIX, isMixEmpty, type Mix } from '@/models/mix';
import type { MusicSettings } from '@/models/music-settings';
import { DEFAULT_NODE_SETTINGS, type NodeSettings, type SoundNode } from '@/models/sound-node';
import type { SpaceSettings } from '@/models/space-settings';
import {
  isMixUnsaved,
  type MixSource,
  type UndoEntry,
  undoEntrySchema,
  type WorkingMix,
  workingMixSchema,
} from '@/models/working-mix';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

const MAX_UNDO_COUNT = 100;
const MAX_PERSISTED_UNDO_COUNT = 5;

const persistedSchema = v.object({ ...workingMixSchema.entries, undoStack: v.fallback(v.array(undoEntrySchema), []) });

export interface MixState extends WorkingMix {
  undoStack: UndoEntry[];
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

/** Of the undo stack, only unsaved mixes that a load replaced outlive the process. */
function getPersistedState({ mix, source, isModified, undoStack }: MixState): v.InferOutput<typeof persistedSchema> {
  const replacedEntries = undoStack.filter((entry) => entry.wasReplaced && isMixUnsaved(entry));
  return { mix, source, isModified, undoStack: replacedEntries.slice(-MAX_PERSISTED_UNDO_COUNT) };
}

export function createMixStore(storage: StoreStorage, createUuid: () => string): PersistedStore<MixState> {
  let gesturePhase: 'idle' | 'started' | 'recorded' = 'idle';

  return createStore<MixState>()(
    persist(
      (set, get) => {
        function createUndoEntry({ wasReplaced }: { wasReplaced: boolean }): UndoEntry {
          const { mix, source, isModified } = get();
          return { mix, source, isModified, wasReplaced };
        }

        function commitChange(next: WorkingMix, undoEntry: UndoEntry): void {
          if (gesturePhase === 'recorded') {
            set(next);
            return;
          }
          if (gesturePhase === 'started') gesturePhase = 'recorded';
          set({ ...next, undoStack: [...get().undoStack, undoEntry].slice(-MAX_UNDO_COUNT) });
        }

        function editMix(changes: Partial<Mix>): void {
          const mix = { ...get().mix, ...changes };
          // A mix whose last sound was removed no longer derives from its preset.
          const source = isMixEmpty(mix) ? null : get().source;
          commitChange({ mix, source, isModified: true }, createUndoEntry({ wasReplaced: false }));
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
            const mix = { nodes: loadedNodes, music, space, eq };
            commitChange({ mix, source, isModified: false }, createUndoEntry({ wasReplaced: true }));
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
            const entry = get().undoStack.at(-1);
            if (!entry) return;
            const { wasReplaced, ...restoredMix } = entry;
            const undoStack = get().undoStack.slice(0, -1);
            // After a restart one step skips every edit since the load, so the edited mix stays reachable.
            if (wasReplaced && isMixUnsaved(get())) undoStack.unshift(createUndoEntry({ wasReplaced: true }));
            set({ ...restoredMix, undoStack });
          },
        };
      },
      { ...createPersistOptions<MixState>('working-mix', persistedSchema, storage), partialize: getPersistedState },
    ),
  );
}
