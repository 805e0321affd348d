import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { type AnalyticsEvent, analyticsEventSchema } from '@/models/analytics-event';
import type { Analytics } from '@/services/analytics/analytics';
import { captureResult } from '@/utils/result';
import { applyTimeout } from '@/utils/timeout';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

const MAX_QUEUE_LENGTH = 500;
const SEND_TIMEOUT_MS = 30_000;

const persistedSchema = v.object({ queue: v.array(analyticsEventSchema) });

export interface AnalyticsState extends v.InferOutput<typeof persistedSchema> {
  /** Queues `event` and starts a send without waiting for it. The next event retries a failed send. */
  recordEvent(event: AnalyticsEvent): void;
}

export function createAnalyticsStore(
  storage: StoreStorage,
  analytics: Analytics,
  getSupportId: () => string | null,
): PersistedStore<AnalyticsState> {
  let isSending = false;

  return createStore<AnalyticsState>()(
    persist(
      (set, get) => {
        async function sendQueue(): Promise<void> {
          const supportId = getSupportId();
          const events = get().queue;
          if (isSending || supportId === null || events.length === 0) return;
          isSending = true;
          const result = await captureResult(() =>
            applyTimeout(analytics.sendEvents(supportId, events), SEND_TIMEOUT_MS),
          );
          isSending = false;
          if (!result.ok) return;
          set({ queue: get().queue.filter((event) => !events.includes(event)) });
          await sendQueue();
        }

        return {
          queue: [],
          recordEvent(event) {
            set({ queue: [...get().queue, event].slice(-MAX_QUEUE_LENGTH) });
            void sendQueue();
          },
        };
      },
      createPersistOptions<AnalyticsState>('analytics', persistedSchema, storage),
    ),
  );
}
