import './watch.css';

import {useEffect} from 'react';
import {useStore} from 'zustand';

import {Checkbox, type PanelProps, PanelSection} from '../panel/controls';
import {WatchScreen} from './WatchScreen';

/** The simulated runner follows the phone's recording; this moves it for the watch's own. */
function useStandaloneRunner({adapters, clockSettings}: PanelProps['phone']): void {
  const isStandalone = useStore(
    adapters.watchBridge.watch.store,
    ({screen, owner}) => screen === 'workout' && owner === 'watch',
  );
  useEffect(() => {
    if (isStandalone && clockSettings.getState().isAutomatic) {
      adapters.replay.store.setState({isPlaying: true});
      return () => adapters.replay.loadTrack(adapters.replay.track);
    }
  }, [adapters, clockSettings, isStandalone]);
}

export function WatchPreview({phone}: PanelProps) {
  const {watch, store: connectionStore} = phone.adapters.watchBridge;
  const connection = useStore(connectionStore);
  const {hasPermission, pulseCount, spokenTexts} = useStore(watch.store);
  useStandaloneRunner(phone);

  return (
    <div className="watch-preview">
      <section
        aria-label="Watch"
        className="watch-case"
        // Alternating between two identical animations restarts the pulse.
        style={{animationName: pulseCount > 0 ? `watch-pulse-${pulseCount % 2}` : undefined}}>
        <div className="watch-screen">
          <WatchScreen watch={watch} />
        </div>
      </section>
      <div className="control-panel">
        <PanelSection title="Watch connection">
          <Checkbox
            label="Phone unreachable"
            isChecked={!connection.isReachable}
            onChange={isChecked => connectionStore.setState({isReachable: !isChecked})}
          />
          <Checkbox
            label="Lose the next acknowledgement"
            isChecked={connection.droppedType === 'workoutAck'}
            onChange={isChecked =>
              connectionStore.setState({droppedType: isChecked ? 'workoutAck' : null})
            }
          />
          <Checkbox
            label="Watch paired"
            isChecked={connection.isPaired}
            onChange={isPaired => connectionStore.setState({isPaired})}
          />
          <Checkbox
            label="Watch permissions"
            isChecked={hasPermission}
            onChange={isChecked => watch.store.setState({hasPermission: isChecked})}
          />
          <p>Haptic pulses: {pulseCount}</p>
          {spokenTexts.length > 0 && <p>“{spokenTexts.at(-1)}”</p>}
        </PanelSection>
      </div>
    </div>
  );
}
