import {useStore} from 'zustand';

import {Checkbox, type PanelProps, PanelSection} from './controls';

export function ConnectionsSection({phone: {adapters}}: PanelProps) {
  const {backgroundFetch, bluetooth, healthStore} = adapters;
  const {isFailing, hasMeals} = useStore(healthStore.store);
  const {isPoweredOn, areSensorsInRange} = useStore(bluetooth.store);
  return (
    <PanelSection title="Connections">
      <button onClick={() => healthStore.addRecord()}>Add a Garmin run</button>
      <button onClick={() => backgroundFetch.runTask()}>Run background fetch</button>
      <Checkbox
        label="Health store fails"
        isChecked={isFailing}
        onChange={isChecked => healthStore.store.setState({isFailing: isChecked})}
      />
      <Checkbox
        label="Meals are logged"
        isChecked={hasMeals}
        onChange={isChecked => healthStore.store.setState({hasMeals: isChecked})}
      />
      <Checkbox
        label="Bluetooth is on"
        isChecked={isPoweredOn}
        onChange={isChecked => bluetooth.store.setState({isPoweredOn: isChecked})}
      />
      <Checkbox
        label="Sensors are in range"
        isChecked={areSensorsInRange}
        onChange={isChecked => bluetooth.store.setState({areSensorsInRange: isChecked})}
      />
    </PanelSection>
  );
}
