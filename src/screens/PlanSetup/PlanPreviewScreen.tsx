import {max, maxBy} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RequestError} from '../../components/form/FormError';
import {List} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SessionRow} from '../../components/plans/SessionRow';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {WeekPager} from '../../components/plans/WeekPager';
import {Screen} from '../../components/Screen';
import {StatGrid} from '../../components/StatValue';
import {
  countWeeks,
  listWeekSessions,
  listWeekVolumesM,
  type PlanPreview,
} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootScreenProps} from '../../navigation/types';
import {usePlanMutation} from '../../queries/plans';
import {createPlan} from '../../services/api/plans.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber, formatShortDistance} from '../../utils/format';
import {formatPlanTitle} from '../../utils/planText';
import {describeSession, formatSessionSize} from '../../utils/sessionText';

function FeasibilityNotice({preview, peakRunM}: {preview: PlanPreview; peakRunM: number}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  if (!preview.warning) {
    const message = t(`planPreview.feasible.${preview.goalType}`);
    return <Notice icon="check-circle-outline" tone="success" message={message} />;
  }
  const alternatives = preview.warning.alternatives.map(({daysPerWeek, targetDate}) => {
    const values = {daysPerWeek, date: moment(targetDate).format(DATE_FORMATS.fullDate)};
    if (targetDate === preview.targetDate) {
      return t('planPreview.moreDays', values);
    }
    return daysPerWeek === preview.daysPerWeek
      ? t('planPreview.laterDate', values)
      : t('planPreview.moreDaysAndLaterDate', values);
  });
  return (
    <Notice
      icon="alert-outline"
      tone="warning"
      message={t('planPreview.peakRunTooShort', {
        peakRun: formatShortDistance(peakRunM, units).text,
        recommendedRun: formatShortDistance(preview.warning.recommendedRunM, units).text,
        advice: alternatives.join(t('planPreview.or')) || t('planPreview.shorterRace'),
      })}
    />
  );
}

export function PlanPreviewScreen({route, navigation}: RootScreenProps<'PlanPreview'>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {request, preview} = route.params;
  const {mutate, error, isPending} = usePlanMutation(createPlan);
  const [weekNumber, setWeekNumber] = useState(1);
  const volumesM = listWeekVolumesM(preview);
  const peakRun = maxBy(preview.sessions, 'volumeM')!;
  const startPlan = (): void =>
    mutate(request, {onSuccess: () => navigation.popTo('Tabs', {screen: 'PlansTab'})});
  return (
    <Screen
      title={t('planPreview.title')}
      footer={
        <>
          <RequestError error={error} />
          {preview.warning && (
            <Button label={t('planPreview.change')} onPress={navigation.goBack} />
          )}
          <Button
            label={t(preview.warning ? 'planPreview.startAnyway' : 'planPreview.start')}
            variant={preview.warning ? 'text' : 'primary'}
            isCompact={preview.warning !== null}
            isLoading={isPending}
            onPress={startPlan}
          />
        </>
      }>
      <Card
        title={formatPlanTitle(preview, units)}
        caption={t('plans.endDate', {
          date: moment(preview.targetDate).format(DATE_FORMATS.fullDate),
        })}>
        <FeasibilityNotice preview={preview} peakRunM={peakRun.volumeM} />
        <StatGrid
          stats={[
            {label: t('planPreview.weeks'), value: formatNumber(countWeeks(preview))},
            {label: t('planPreview.peakWeek'), ...formatShortDistance(max(volumesM) ?? 0, units)},
            {label: t('planPreview.peakRun'), ...formatSessionSize(peakRun, units)},
          ]}
        />
        <VolumeChart volumesM={volumesM} />
      </Card>
      <Card>
        <WeekPager plan={preview} weekNumber={weekNumber} onChange={setWeekNumber} />
        <List>
          {listWeekSessions(preview, weekNumber).map(session => (
            <SessionRow
              key={session.date}
              session={session}
              subtitle={describeSession(session, preview.speeds, units)}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}
