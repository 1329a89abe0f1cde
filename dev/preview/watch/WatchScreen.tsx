import {useStore} from 'zustand';

import logoUrl from '../../../assets/logo.svg';
import {RUN_ACTIVITY_TYPE_ID} from '../../../src/domain/activityCatalog';
import type {Units} from '../../../src/domain/units';
import type {LiveRecording} from '../../../src/domain/watch/watchMessages';
import {calculateAverageSpeedMps} from '../../../src/domain/workout';
import {
  buildMeasurement,
  formatDuration,
  formatHeartRate,
  formatNumber,
  formatPaceOrSpeed,
  formatWorkoutDistance,
  type Measurement,
} from '../../../src/utils/format';
import type {FakeWatch} from '../../fakes/watch/FakeWatch';
import type {WatchDisplayState} from '../../fakes/watch/fakeWatchStores';

interface ScreenProps extends WatchDisplayState {
  watch: FakeWatch;
  units: Units;
  pendingCount: number;
}

type RecordingScreenProps = ScreenProps & {recording: LiveRecording};

function Metric({value, unit, className = ''}: Measurement & {className?: string}) {
  return (
    <div className={`watch-metric ${className}`}>
      {value} <small>{unit}</small>
    </div>
  );
}

function StartScreen({watch, hasPermission, isPhoneReachable, pendingCount}: ScreenProps) {
  if (!hasPermission) {
    return (
      <>
        <h3>Permission needed</h3>
        <p>Waypace needs your location and heart rate to track a run.</p>
        <button onClick={() => watch.store.setState({hasPermission: true})}>Allow</button>
      </>
    );
  }
  return (
    <>
      <h3>
        <img src={logoUrl} alt="" width={26} /> Waypace
      </h3>
      <button className="watch-start" onClick={() => watch.startWorkout()}>
        Start run
      </button>
      <p className={isPhoneReachable ? 'watch-success' : 'watch-warning'}>
        {isPhoneReachable ? 'Phone connected' : 'No phone. Your watch will record.'}
      </p>
      {pendingCount > 0 && <p>Waiting to sync: {pendingCount}</p>}
    </>
  );
}

function describeStatus({recording, owner, isPhoneReachable}: RecordingScreenProps): string {
  if (owner === 'phone' && !isPhoneReachable) {
    return 'Phone out of reach';
  }
  if (recording.status === 'recording') {
    return owner === 'phone' ? 'Recording on phone' : 'Recording on watch';
  }
  return recording.status === 'autoPaused' ? 'Auto-paused' : 'Paused';
}

function WorkoutScreen(props: RecordingScreenProps) {
  const {watch, recording, units, owner, isPhoneReachable} = props;
  const isPaused = recording.status === 'paused' || recording.status === 'interrupted';
  const isLive = recording.status === 'recording' && (owner === 'watch' || isPhoneReachable);
  const {step, activityTypeId = RUN_ACTIVITY_TYPE_ID} = recording;
  const primaryMetric = step
    ? buildMeasurement(step.remainder, step.remainderUnit)
    : formatWorkoutDistance(recording.distanceM, activityTypeId, units);
  return (
    <>
      <p className={isLive ? 'watch-success' : 'watch-warning'}>
        {isLive && step ? step.title : describeStatus(props)}
      </p>
      {isLive && recording.guidance && <p>{recording.guidance}</p>}
      <Metric {...primaryMetric} className="watch-primary" />
      {step && <p>{step.target}</p>}
      <div className="watch-grid">
        <Metric {...buildMeasurement(formatDuration(Math.floor(recording.timerS)))} />
        <Metric {...formatPaceOrSpeed((step ?? recording).speedMps, activityTypeId, units)} />
        <Metric {...formatHeartRate(recording.hr)} />
        <Metric {...buildMeasurement(formatNumber(recording.cadence), 'spm')} />
      </div>
      <div className="watch-grid">
        <button className="watch-secondary" onClick={() => watch.markLap()}>
          Lap
        </button>
        <button onClick={() => watch.controlWorkout(isPaused ? 'resume' : 'pause')}>
          {isPaused ? 'Resume' : 'Pause'}
        </button>
      </div>
      <button className="watch-secondary" onClick={() => watch.controlWorkout('finish')}>
        Finish
      </button>
    </>
  );
}

function describeSave({owner, isSavedOnPhone}: RecordingScreenProps): string {
  if (isSavedOnPhone) {
    return 'Now on your phone';
  }
  return owner === 'watch' ? 'Saved until your phone is near' : 'Save it on your phone';
}

function SummaryScreen(props: RecordingScreenProps) {
  const {watch, recording, units} = props;
  const {distanceM, timerS, activityTypeId = RUN_ACTIVITY_TYPE_ID} = recording;
  const speedMps = calculateAverageSpeedMps({distanceM, movingS: timerS});
  return (
    <>
      <h3 className="watch-success">Well done</h3>
      <Metric
        {...formatWorkoutDistance(distanceM, activityTypeId, units)}
        className="watch-primary"
      />
      <div className="watch-grid">
        <Metric {...buildMeasurement(formatDuration(timerS))} />
        <Metric {...formatPaceOrSpeed(speedMps, activityTypeId, units)} />
      </div>
      <p>{describeSave(props)}</p>
      <button onClick={() => watch.store.setState({screen: 'start'})}>Done</button>
    </>
  );
}

export function WatchScreen({watch}: {watch: FakeWatch}) {
  const state = useStore(watch.store);
  const {settings, workouts} = useStore(watch.storage);
  const props = {...state, watch, units: settings.units, pendingCount: workouts.length};
  const {screen, recording} = state;
  if (screen === 'closed') {
    return (
      <>
        <img src={logoUrl} alt="" width={72} />
        <button onClick={() => watch.openApp()}>Open Waypace</button>
      </>
    );
  }
  if (screen === 'start' || !recording) {
    return <StartScreen {...props} />;
  }
  const RecordingScreen = screen === 'workout' ? WorkoutScreen : SummaryScreen;
  return <RecordingScreen {...props} recording={recording} />;
}
