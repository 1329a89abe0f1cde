import {compact} from 'lodash';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {WorkoutAnalysis} from '../../domain/analysis/workoutAnalysis';
import {analyzeLaps} from '../../domain/laps/lapAnalysis';
import {listRepeats} from '../../domain/laps/repeats';
import type {Workout} from '../../domain/workout';
import {AllLapsTable} from './AllLapsTable';
import {PreviousSessionCard} from './PreviousSessionCard';
import {RepeatsReview} from './RepeatsReview';
import {SplitsTable} from './SplitsTable';

type LapView = 'repeats' | 'laps' | 'splits';

interface LapsCardProps {
  workout: Workout;
  /** Null until the track is on the phone. Laps show without it. */
  analysis: WorkoutAnalysis | null;
}

/** Repeats, laps and splits, as far as the workout has them. */
export const LapsCard = memo(function LapViews({workout, analysis}: LapsCardProps) {
  const {t} = useTranslation();
  const [chosenView, setChosenView] = useState<LapView | null>(null);
  const {activityTypeId} = workout;
  const laps = analysis?.laps ?? analyzeLaps(workout, null);
  const repeats = listRepeats(laps);
  const splits = analysis?.splits ?? [];
  const views = compact<LapView>([
    repeats.length > 0 && 'repeats',
    laps.length > 1 && 'laps',
    splits.length > 0 && 'splits',
  ]);
  const view = views.find(name => name === chosenView) ?? views[0];
  if (!view) {
    return null;
  }
  const rows = {repeats: [], laps, splits}[view];
  return (
    <>
      <Card title={views.length === 1 ? t(`laps.views.${view}`) : undefined}>
        {views.length > 1 && (
          <SegmentedControl<LapView>
            label={t('laps.viewLabel')}
            options={views.map(value => ({value, label: t(`laps.views.${value}`)}))}
            value={view}
            onChange={setChosenView}
          />
        )}
        {view === 'repeats' && <RepeatsReview repeats={repeats} />}
        {view === 'laps' && <AllLapsTable laps={laps} activityTypeId={activityTypeId} />}
        {view === 'splits' && <SplitsTable splits={splits} activityTypeId={activityTypeId} />}
        {rows.some(row => row.gradeFactor !== null) && (
          <AppText variant="caption" color="textMuted">
            {t('laps.gradeAdjustedHint')}
          </AppText>
        )}
      </Card>
      {repeats.length > 0 && <PreviousSessionCard workout={workout} repeats={repeats} />}
    </>
  );
});
