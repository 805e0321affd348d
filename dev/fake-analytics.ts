import type { AnalyticsEvent } from '@/models/analytics-event';
import type { Analytics } from '@/services/analytics/analytics';

export class FakeAnalytics implements Analytics {
  readonly sentEvents: (AnalyticsEvent & { supportId: string })[] = [];

  async sendEvents(supportId: string, events: readonly AnalyticsEvent[]): Promise<void> {
    this.sentEvents.push(...events.map((event) => ({ ...event, supportId })));
  }
}
