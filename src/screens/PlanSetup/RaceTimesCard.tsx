import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import type {Form} from '../../hooks/useForm';
import {NAMED_RACES} from '../../utils/planText';
import type {PlanSetupValues} from './planSetupForm';

const TIME_INPUT_PROPS = {keyboardType: 'numbers-and-punctuation', autoCorrect: false} as const;

export function RaceTimesCard({form}: {form: Form<PlanSetupValues>}) {
  const {t} = useTranslation();
  return (
    <Card title={t('planSetup.times')} caption={t('planSetup.optional')}>
      <TextField
        {...form.bindTextField('goalTimeS')}
        {...TIME_INPUT_PROPS}
        label={t('planSetup.goalTime')}
        hint={t('planSetup.goalTimeHint')}
      />
      <TextField
        {...form.bindTextField('recentResult')}
        {...TIME_INPUT_PROPS}
        label={t('planSetup.resultTime')}
        hint={t('planSetup.resultHint')}
      />
      {form.values.recentResult.trim() !== '' && (
        <SegmentedField
          label={t('planSetup.resultDistance')}
          options={NAMED_RACES.map(({name, distanceM}) => ({
            value: distanceM,
            label: t(`planSetup.races.${name}`),
          }))}
          value={form.values.resultDistanceM}
          onChange={distanceM => form.setFieldValue('resultDistanceM', distanceM)}
        />
      )}
    </Card>
  );
}
