import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {lazy} from 'yup';

import {BottomSheet} from '../../components/BottomSheet';
import {Button, IconButton} from '../../components/Button';
import {SegmentedField} from '../../components/form/SegmentedField';
import {Row} from '../../components/Layout';
import type {StepKind, WorkoutStep} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardConfirmation} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {usePremium} from '../../hooks/usePremium';
import {SizeFields, TargetFields} from './StepFields';
import {buildStepFormValues, buildStepSchema, parseStepForm} from './stepForm';

const KINDS = ['warm_up', 'fast', 'recovery', 'cool_down'] as const;

interface StepSheetProps {
  step: WorkoutStep;
  /** Absent for a step that is not yet in the workout. A missing handler disables its button. */
  arrangement?: {onMoveUp?(): void; onMoveDown?(): void; onRemove?(): void};
  onSubmit(step: WorkoutStep): void;
  onClose(): void;
}

export function StepSheet({step, arrangement, onSubmit, onClose}: StepSheetProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {isPremium, requirePremium} = usePremium();
  const confirmDiscard = useDiscardConfirmation();
  // The sheet would cover the Premium screen and the dialog.
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    initialValues: buildStepFormValues(step, units),
    validationSchema: lazy(values => buildStepSchema(values, units)),
    onSubmit: values => onSubmit(parseStepForm(values, step, units)),
  });

  async function closeIfConfirmed(): Promise<void> {
    setIsConfirming(true);
    if (await confirmDiscard()) {
      onClose();
    } else {
      setIsConfirming(false);
    }
  }

  const arrangementButtons = arrangement && [
    {icon: 'arrow-up', label: t('builder.moveUp'), onPress: arrangement.onMoveUp} as const,
    {icon: 'arrow-down', label: t('builder.moveDown'), onPress: arrangement.onMoveDown} as const,
    {icon: 'delete-outline', label: t('builder.remove'), onPress: arrangement.onRemove} as const,
  ];
  return (
    <BottomSheet
      title={t(arrangement ? 'builder.editStep' : 'builder.newStep')}
      isVisible={isFocused && !isConfirming}
      onClose={form.dirty ? closeIfConfirmed : onClose}>
      <SegmentedField<StepKind>
        label={t('builder.kind')}
        isLabelHidden
        options={KINDS.map(value => ({value, label: t(`builder.kinds.${value}`)}))}
        value={form.values.kind}
        onChange={value => form.setFieldValue('kind', value)}
      />
      <SizeFields form={form} />
      <TargetFields form={form} onOpenPremium={() => requirePremium('zones')} />
      <Row gap={8}>
        {!form.dirty &&
          arrangementButtons?.map(({onPress, ...button}) => (
            <IconButton
              key={button.icon}
              {...button}
              variant="muted"
              isDisabled={!onPress}
              onPress={() => onPress?.()}
            />
          ))}
        <Button
          label={t('common.done')}
          isDisabled={form.values.target === 'zone' && !isPremium && !step.hrZone}
          onPress={form.submitForm}
          style={styles.submit}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  submit: {flex: 1},
});
