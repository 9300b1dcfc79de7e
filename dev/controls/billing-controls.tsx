import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ControlButton, ControlGroup } from '@/dev/controls/control-widgets';
import type { BillingOutcome, FakeBilling } from '@/dev/fakeBilling';
import type { Stores } from '@/stores/create-stores';

const OUTCOMES: { outcome: BillingOutcome; label: string }[] = [
  { outcome: 'success', label: 'Succeeds' },
  { outcome: 'cancelled', label: 'Is cancelled' },
  { outcome: 'failed', label: 'Fails' },
  { outcome: 'unreachable', label: 'Is unreachable' },
];

interface BillingControlsProps {
  stores: Stores;
  billing: FakeBilling;
}

export function BillingControls({ stores, billing }: BillingControlsProps): ReactElement {
  const selectedOutcome = useStore(billing.controls, (state) => state.outcome);

  async function expirePremium(): Promise<void> {
    await billing.expirePurchase();
    await stores.entitlement.getState().refresh();
  }

  return (
    <ControlGroup title="Billing">
      {OUTCOMES.map(({ outcome, label }) => (
        <ControlButton
          key={outcome}
          label={label}
          isSelected={outcome === selectedOutcome}
          onPress={() => billing.controls.setState({ outcome })}
        />
      ))}
      <ControlButton label="Expire premium" onPress={expirePremium} />
    </ControlGroup>
  );
}
