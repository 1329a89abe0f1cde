import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {StatValue} from '../../components/StatValue';
import {i18n} from '../../core/i18n';
import {isRun} from '../../domain/activityCatalog';
import {CENTIMETERS_PER_INCH, type Units} from '../../domain/units';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useRunningFormQuery} from '../../queries/runningForm';
import type {RunningForm} from '../../services/api/runningForm.api';
import {buildMeasurement, formatNumber, formatStride, type Measurement} from '../../utils/format';

const MILLIMETERS_PER_CENTIMETER = 10;

type FormMetricName = RunningForm['metrics'][number]['metric'];

function formatFormMetric(metric: FormMetricName, value: number, units: Units): Measurement {
  switch (metric) {
    case 'cadence':
      return buildMeasurement(formatNumber(value), i18n.t('units.cadence'));
    case 'stepLength':
      return formatStride(value, units);
    case 'groundContact':
      return buildMeasurement(formatNumber(value), i18n.t('runningForm.milliseconds'));
    case 'verticalOscillation': {
      const heightCm = value / MILLIMETERS_PER_CENTIMETER;
      return units === 'metric'
        ? buildMeasurement(formatNumber(heightCm, 1), i18n.t('units.centimeters'))
        : buildMeasurement(
            formatNumber(heightCm / CENTIMETERS_PER_INCH, 1),
            i18n.t('units.inches'),
          );
    }
  }
}

function CadenceTrendNotice({trend}: {trend: NonNullable<RunningForm['cadenceTrend']>}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const hasFaded = trend.direction === 'faded';
  return (
    <Notice
      icon={hasFaded ? 'lightbulb-on-outline' : 'thumb-up-outline'}
      tone={hasFaded ? 'info' : 'success'}
      message={t(`cadenceTrend.${trend.direction}`, {
        first: formatFormMetric('cadence', trend.firstThirdValue, units).text,
        last: formatFormMetric('cadence', trend.lastThirdValue, units).text,
      })}
    />
  );
}

function FormTips({form}: {form: RunningForm}): ReactNode {
  const {t} = useTranslation();
  const {units} = useAthlete();
  if (form.tips.length === 0 && !form.cadenceTrend) {
    const hasHistory = form.metrics.some(metric => metric.usualValue !== null);
    return (
      <AppText variant="caption" color="textMuted">
        {t(hasHistory ? 'runningForm.asUsual' : 'runningForm.needsHistory')}
      </AppText>
    );
  }
  return form.tips.map(({metric, value, usualValue, isImprovement}) => (
    <Notice
      key={metric}
      icon={isImprovement ? 'thumb-up-outline' : 'lightbulb-on-outline'}
      tone={isImprovement ? 'success' : 'info'}
      message={t(`runningForm.${metric}.${isImprovement ? 'praise' : 'advice'}`, {
        value: formatFormMetric(metric, value, units).text,
        usual: formatFormMetric(metric, usualValue, units).text,
      })}
    />
  ));
}

/** Most workouts have no form metrics, so nothing shows until the server has returned some. */
export function RunningFormCard({workout}: {workout: Workout}): ReactNode {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const isRunWorkout = isRun(workout.activityTypeId);
  const form = useRunningFormQuery(workout).data;
  if (!isRunWorkout || !form?.metrics.length) {
    return null;
  }
  return (
    <Card title={t('runningForm.title')}>
      <Row isWrapping align="flex-start" style={styles.metrics}>
        {form.metrics.map(({metric, value}) => (
          <StatValue
            key={metric}
            {...formatFormMetric(metric, value, units)}
            label={t(`runningForm.${metric}.label`)}
            style={styles.metric}
          />
        ))}
      </Row>
      {form.cadenceTrend && <CadenceTrendNotice trend={form.cadenceTrend} />}
      <FormTips form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: {rowGap: 12},
  metric: {width: '50%'},
});
