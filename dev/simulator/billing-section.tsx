import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { useEntitlementStore } from '@/hooks/use-stores';
import { createUnpaidEntitlement, TRIAL_SECONDS } from '@/models/entitlement';
import { useRuntime } from '@/providers/runtime-context';
import { BILLING_OUTCOMES, type BillingOutcome } from '../../test/fakes/fake-billing';
import type { SimulatorSectionProps } from './simulated-device';

const TRIAL_OPTIONS = [
  { value: 0, label: 'New' },
  { value: TRIAL_SECONDS - 3 * 3600, label: '3 h left' },
  { value: TRIAL_SECONDS - 10, label: '10 s left' },
  { value: TRIAL_SECONDS, label: 'Expired' },
];

export function BillingSection({ device: { billing } }: SimulatorSectionProps): ReactNode {
  const entitlementStore = useRuntime().stores.entitlement;
  const trialUsedSec = useEntitlementStore((state) => state.trialUsedSec);
  const [outcome, setOutcome] = useState(billing.outcome);

  function selectOutcome(nextOutcome: BillingOutcome): void {
    billing.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  function resetTrial(usedSeconds: number): void {
    entitlementStore.setState(createUnpaidEntitlement(usedSeconds));
    billing.changeEntitlement('none');
  }

  return (
    <>
      <Section label="Trial">
        <ChipGroup label="Trial" options={TRIAL_OPTIONS} value={trialUsedSec} onChange={resetTrial} />
      </Section>
      <Section label="Store">
        <ChipGroup
          label="Store outcome"
          options={BILLING_OUTCOMES.map((value) => ({ value, label: value }))}
          value={outcome}
          onChange={selectOutcome}
        />
        <Button label="Approve a Lifetime purchase" onPress={() => billing.changeEntitlement('lifetime')} />
        <Button label="Refund" onPress={() => billing.changeEntitlement('revoked')} />
      </Section>
    </>
  );
}
