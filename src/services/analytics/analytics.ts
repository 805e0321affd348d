import type { AnalyticsEvent } from '@/models/analytics-event';

export interface Analytics {
  /** Rejects when the events were not delivered. */
  sendEvents(supportId: string, events: readonly AnalyticsEvent[]): Promise<void>;
}

/** The release implementation. No endpoint exists, so it discards the events. */
export const discardingAnalytics: Analytics = {
  sendEvents: () => Promise.resolve(),
};
