import {xor} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DateField} from '../../components/form/DateField';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {List, SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {getLocalDate} from '../../domain/dates';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {type Form, useForm} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import type {RootScreenProps} from '../../navigation/types';
import {useChallengeChange} from '../../queries/challenges';
import {createChallenge} from '../../services/api/challenges.api';
import {ACTIVITY_FAMILY_CHOICES, getChallengeUnit} from '../../utils/challengeText';
import {
  buildChallengeSchema,
  buildInitialValues,
  type ChallengeFormValues,
  parseChallengeValues,
} from './challengeForm';

const METRICS = ['distance', 'time', 'elevationGain', 'activeDays'] as const;
const MODES = ['team', 'individual'] as const;

function GoalCard({form}: {form: Form<ChallengeFormValues>}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {metric, mode} = form.values;
  return (
    <Card>
      <TextField
        {...form.bindTextField('name')}
        label={t('challenge.form.name')}
        placeholder={t('challenge.form.namePlaceholder')}
      />
      <SegmentedField
        label={t('challenge.form.mode')}
        hint={t(`challenge.form.modeHints.${mode}`)}
        options={MODES.map(value => ({value, label: t(`challenge.form.modes.${value}`)}))}
        value={mode}
        onChange={value => form.setFieldValue('mode', value)}
      />
      <SegmentedField
        label={t('challenge.form.metric')}
        options={METRICS.map(value => ({value, label: t(`challenge.form.metrics.${value}`)}))}
        value={metric}
        onChange={value => form.setFieldValue('metric', value)}
      />
      <TextField
        {...form.bindTextField('target')}
        label={t('challenge.form.target')}
        unit={getChallengeUnit(metric, units).label}
        inputMode="decimal"
      />
    </Card>
  );
}

function RulesCard({form}: {form: Form<ChallengeFormValues>}) {
  const {t} = useTranslation();
  const {activityFamilies, countsManualEntries} = form.values;
  return (
    <Card>
      {(['startDate', 'endDate'] as const).map(name => (
        <DateField
          key={name}
          label={t(`challenge.form.${name}`)}
          mode="date"
          value={moment(form.values[name]).toDate()}
          error={form.getFieldError(name)}
          onChange={date => form.setFieldValue(name, getLocalDate(date.getTime()))}
        />
      ))}
      <Field label={t('challenge.form.activities')}>
        <Row isWrapping gap={8}>
          <Chip
            label={t('challenge.allActivities')}
            isSelected={activityFamilies.length === 0}
            onPress={() => form.setFieldValue('activityFamilies', [])}
          />
          {ACTIVITY_FAMILY_CHOICES.map(family => (
            <Chip
              key={family}
              label={t(`challenge.families.${family}`)}
              isSelected={activityFamilies.includes(family)}
              onPress={() =>
                form.setFieldValue('activityFamilies', xor(activityFamilies, [family]))
              }
            />
          ))}
        </Row>
      </Field>
      <List>
        <SwitchRow
          icon="pencil-outline"
          title={t('challenge.form.manualEntries')}
          isOn={countsManualEntries}
          onChange={value => form.setFieldValue('countsManualEntries', value)}
        />
      </List>
      <Notice
        icon="shield-lock-outline"
        message={`${t('challenge.privacy')} ${t('challenge.form.rulesAreFinal')}`}
      />
    </Card>
  );
}

export function NewChallengeScreen({navigation}: RootScreenProps<'NewChallenge'>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const [challengeId] = useState(() => generateUuid());
  const creation = useChallengeChange(createChallenge);
  const form = useForm({
    initialValues: buildInitialValues(today),
    validationSchema: () => buildChallengeSchema(today),
    onSubmit: async values => {
      await creation.mutateAsync(parseChallengeValues(challengeId, values, units));
      navigation.replace('Challenge', {challengeId});
    },
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <FormScreen title={t('challenge.create')} form={form} submitLabel={t('challenge.form.submit')}>
      <GoalCard form={form} />
      <RulesCard form={form} />
    </FormScreen>
  );
}
