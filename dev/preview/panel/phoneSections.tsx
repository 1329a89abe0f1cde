import {omit, startCase} from 'lodash';
import {useState} from 'react';
import {useStore} from 'zustand';

import {buildPermissionState} from '../../fakes/FakePermissions';
import testLogins from '../../testLogins.json';
import {Checkbox, type PanelProps, PanelSection} from './controls';

export function PhoneSection({phone: {adapters, runtime, restartApp}}: PanelProps) {
  const {isOnline} = useStore(adapters.networkStatus.store);
  const [errorMessage, setErrorMessage] = useState('');

  async function signInTestLogin(email: string, password: string): Promise<void> {
    setErrorMessage('');
    await runtime.auth.signOut();
    await runtime.auth.signIn({email, password});
    adapters.permissions.store.setState(buildPermissionState('granted'));
    (await runtime.loadServices())?.preferences.setState({hasSeenPermissions: true});
  }

  return (
    <PanelSection title="Phone">
      {Object.entries(testLogins).map(([tier, {email, password, profile}]) => (
        <button
          key={tier}
          onClick={() =>
            signInTestLogin(email, password).catch(error => setErrorMessage(String(error)))
          }>
          Sign in as {profile.displayName} ({tier})
        </button>
      ))}
      <button onClick={restartApp}>Restart the app</button>
      <button onClick={() => adapters.clock.setTime(Date.now())}>Reset the clock</button>
      <Checkbox
        label="Offline"
        isChecked={!isOnline}
        onChange={isOffline => adapters.networkStatus.setOnline(!isOffline)}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </PanelSection>
  );
}

export function PermissionsSection({phone}: PanelProps) {
  const {store} = phone.adapters.permissions;
  const state = useStore(store);
  return (
    <PanelSection title="Permissions">
      {Object.entries(omit(state, 'isBatteryRestricted', 'isLocationPowerSaved')).map(
        ([name, status]) => (
          <Checkbox
            key={name}
            label={startCase(name)}
            isChecked={status === 'granted'}
            onChange={isGranted => store.setState({[name]: isGranted ? 'granted' : 'blocked'})}
          />
        ),
      )}
      <Checkbox
        label="Battery restricted"
        isChecked={state.isBatteryRestricted}
        onChange={isBatteryRestricted => store.setState({isBatteryRestricted})}
      />
      <Checkbox
        label="Battery Saver limits location"
        isChecked={state.isLocationPowerSaved}
        onChange={isLocationPowerSaved => store.setState({isLocationPowerSaved})}
      />
    </PanelSection>
  );
}
