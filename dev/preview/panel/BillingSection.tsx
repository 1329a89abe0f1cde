import {useStore} from 'zustand';

import {Checkbox, type PanelProps, PanelSection} from './controls';

export function BillingSection({phone: {adapters, runtime}}: PanelProps) {
  const {billing} = adapters;
  const {purchaseStatus} = useStore(billing.store);

  async function syncEntitlement(): Promise<void> {
    await (await runtime.loadServices())?.subscription.syncEntitlement();
  }

  return (
    <PanelSection title="App store">
      <button onClick={() => billing.grantSubscription().then(syncEntitlement)}>
        Grant a year
      </button>
      <button onClick={() => billing.cancelRenewal().then(syncEntitlement)}>Cancel renewal</button>
      <button onClick={() => billing.expireSubscription().then(syncEntitlement)}>Expire now</button>
      <Checkbox
        label="Refuse purchases"
        isChecked={purchaseStatus === 'refused'}
        onChange={isRefusing =>
          billing.store.setState({purchaseStatus: isRefusing ? 'refused' : 'purchased'})
        }
      />
    </PanelSection>
  );
}
