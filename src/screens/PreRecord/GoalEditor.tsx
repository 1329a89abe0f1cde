import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {SegmentedControl} from '../../components/SegmentedControl';
import {type GoalKind, listGoalKinds} from '../../domain/goals';
import {useAthlete} from '../../hooks/useAthlete';
import {type Form, useForm} from '../../hooks/useForm';
import {buildGoalFormValues, GOAL_SCHEMAS, type GoalFormValues, parseGoalForm} from './goalForm';
import type {RecordingOptionProps} from './optionProps';

function TargetFields({kind, form}: {kind: GoalKind; form: Form<GoalFormValues>}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  if (kind === 'pace') {
    return (
      <Row gap={12} align="flex-start">
        <TextField
          {...form.bindTextField('paceMinutes')}
          label={t('goals.paceMinutes', {unit: t(`units.distance.${units}`)})}
          inputMode="numeric"
          style={styles.paceField}
        />
        <TextField
          {...form.bindTextField('paceSeconds')}
          label={t('goals.paceSeconds')}
          placeholder="00"
          inputMode="numeric"
          style={styles.paceField}
        />
      </Row>
    );
  }
  const unitsByKind = {
    distance: t(`units.distance.${units}`),
    duration: t('units.minutes'),
    calories: t('units.calories'),
  };
  return (
    <TextField
      {...form.bindTextField(kind)}
      label={t('goals.target')}
      unit={unitsByKind[kind]}
      inputMode={kind === 'distance' ? 'decimal' : 'numeric'}
    />
  );
}

export function GoalEditor({options: {activityTypeId, goal}, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const kinds = listGoalKinds(activityTypeId);
  const [kind, setKind] = useState(goal?.kind ?? kinds[0]!);
  const form = useForm({
    initialValues: buildGoalFormValues(goal, units),
    validationSchema: GOAL_SCHEMAS[kind],
    onSubmit: values => onChange({goal: parseGoalForm(kind, values, units)}),
  });
  return (
    <>
      <SegmentedControl<GoalKind>
        label={t('goals.kindLabel')}
        options={kinds.map(value => ({value, label: t(`cueStats.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
      <AppText color="textMuted">
        {t(kind === 'pace' ? 'goals.paceHint' : 'goals.totalHint')}
      </AppText>
      <TargetFields kind={kind} form={form} />
      <Button label={t('goals.set')} onPress={form.submitForm} />
      {goal && (
        <Button
          label={t('goals.remove')}
          variant="dangerText"
          isCompact
          onPress={() => onChange({goal: null})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paceField: {flex: 1},
});
