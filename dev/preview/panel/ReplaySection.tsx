import {useState} from 'react';
import {useStore} from 'zustand';

import {formatDuration} from '../../../src/utils/format';
import {parseTrackFile} from '../../replay/trackFile';
import {Checkbox, type PanelProps, PanelSection} from './controls';

const MAX_REPLAY_RATE = 60;

export function ReplaySection({phone: {adapters, clockSettings}}: PanelProps) {
  const {replay} = adapters;
  const {isPlaying, hasSignal, elapsedMs} = useStore(replay.store);
  const {replayRate} = useStore(clockSettings);
  const [trackName, setTrackName] = useState('Generated run');
  const [errorMessage, setErrorMessage] = useState('');

  async function loadTrackFile(file: File): Promise<void> {
    try {
      replay.loadTrack(parseTrackFile(await file.text()));
      setTrackName(file.name);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <PanelSection title="GPS replay">
      <p role="status">
        {trackName}:{' '}
        {elapsedMs >= replay.durationMs
          ? 'finished'
          : `${formatDuration(elapsedMs / 1000)} of ${formatDuration(replay.durationMs / 1000)}`}
        . The runner sets off when you tap Start.
      </p>
      <label>
        Speed
        <input
          type="range"
          min={1}
          max={MAX_REPLAY_RATE}
          value={replayRate}
          onChange={event => clockSettings.setState({replayRate: event.target.valueAsNumber})}
        />
        {replayRate}×
      </label>
      <Checkbox
        label="Moving"
        isChecked={isPlaying}
        onChange={isChecked => replay.store.setState({isPlaying: isChecked})}
      />
      <Checkbox
        label="GPS signal"
        isChecked={hasSignal}
        onChange={isChecked => replay.store.setState({hasSignal: isChecked})}
      />
      <input
        type="file"
        accept=".json"
        aria-label="Track file"
        onChange={({target}) => target.files?.[0] && loadTrackFile(target.files[0])}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </PanelSection>
  );
}
