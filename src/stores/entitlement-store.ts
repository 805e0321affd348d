import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import {
  applyStoreEntitlement,
  createUnpaidEntitlement,
  type Entitlement,
  entitlementSchema,
  NEW_ENTITLEMENT,
  type StoreEntitlement,
} from '@/models/entitlement';
import type { Services } from '@/services/services';
import { captureResult } from '@/utils/result';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

const SUPPORT_ID_KEY = 'support-id';

export interface EntitlementState extends Entitlement {
  /** `null` until secure storage has been read. */
  supportId: string | null;
  /** The store awaits a payment or an approval. */
  isPurchasePending: boolean;
  /** Playback was blocked, and the Unlock screen has not opened yet. */
  isUnlockRequested: boolean;
  /** Creates the ID only when secure storage reports that it has none. After a failure, call it again. */
  loadSupportId(): Promise<void>;
  addTrialSeconds(seconds: number): void;
  applyStoreReport(report: StoreEntitlement): void;
  requestUnlock(): void;
}

export function createEntitlementStore(
  storage: StoreStorage,
  { secureStorage, createUuid }: Pick<Services, 'secureStorage' | 'createUuid'>,
): PersistedStore<EntitlementState> {
  let isLoadingSupportId = false;

  async function getOrCreateSupportId(): Promise<string> {
    const storedId = await secureStorage.getItem(SUPPORT_ID_KEY);
    if (storedId !== null) return storedId;
    const createdId = createUuid();
    await secureStorage.setItem(SUPPORT_ID_KEY, createdId);
    return createdId;
  }

  return createStore<EntitlementState>()(
    persist(
      (set, get) => ({
        ...NEW_ENTITLEMENT,
        supportId: null,
        isPurchasePending: false,
        isUnlockRequested: false,

        async loadSupportId() {
          if (isLoadingSupportId || get().supportId !== null) return;
          isLoadingSupportId = true;
          const result = await captureResult(getOrCreateSupportId);
          isLoadingSupportId = false;
          if (result.ok) set({ supportId: result.value });
        },

        addTrialSeconds(seconds) {
          if (get().state === 'trial') set(createUnpaidEntitlement(get().trialUsedSec + seconds));
        },

        applyStoreReport(report) {
          set({ ...applyStoreEntitlement(get(), report, new Date()), isPurchasePending: report.state === 'pending' });
        },

        requestUnlock: () => set({ isUnlockRequested: true }),
      }),
      createPersistOptions<EntitlementState>('entitlement', entitlementSchema, storage),
    ),
  );
}
