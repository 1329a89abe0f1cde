import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';

import {ActionMenu} from '../../components/ActionMenu';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {StepProfile} from '../../components/steps/StepProfile';
import {useServices} from '../../core/contexts';
import {MAX_TEMPLATE_NAME_LENGTH} from '../../domain/steps/blocks';
import {NEW_WORKOUT_BLOCKS} from '../../domain/steps/classics';
import {expandBlocks} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {deleteWorkoutTemplate, saveWorkoutTemplate} from '../../queries/workoutTemplates';
import {formatStepSummary} from '../../utils/stepText';
import {buildTextSchema} from '../../utils/validation';
import {BlockEditor} from './BlockEditor';
import {useEstimateFormatter, useStartTemplate} from './useTemplateActions';

const templateSchema = object({name: buildTextSchema(MAX_TEMPLATE_NAME_LENGTH)});

export function WorkoutBuilderScreen({route, navigation}: RootScreenProps<'WorkoutBuilder'>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {queryClient, adapters} = useServices();
  const requestConfirmation = useConfirmation();
  const startTemplate = useStartTemplate();
  const formatEstimate = useEstimateFormatter();
  const {id: savedId, name = '', blocks = NEW_WORKOUT_BLOCKS} = route.params ?? {};
  const [id] = useState(() => savedId ?? generateUuid());
  const nextActionRef = useRef<'close' | 'start' | 'delete'>('close');
  const form = useForm({
    // A name that describes the steps keeps following them.
    initialValues: {
      name: name === formatStepSummary(expandBlocks(blocks), units) ? '' : name,
      blocks,
    },
    validationSchema: templateSchema,
    onSubmit: values => {
      const template = {
        id,
        name: values.name.trim() || formatStepSummary(expandBlocks(values.blocks), units),
        blocks: values.blocks,
        updatedAt: new Date(adapters.clock.getTimeMs()).toISOString(),
      };
      const isStarting = nextActionRef.current === 'start';
      if (nextActionRef.current === 'delete') {
        deleteWorkoutTemplate(queryClient, id);
      } else if (form.dirty || (!savedId && !isStarting)) {
        saveWorkoutTemplate(queryClient, template);
      }
      return isStarting ? startTemplate(template) : navigation.goBack();
    },
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);

  function submitForm(nextAction: typeof nextActionRef.current): void {
    nextActionRef.current = nextAction;
    form.submitForm();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('builder.deleteTitle', {name}),
      message: t('builder.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      submitForm('delete');
    }
  }

  const steps = expandBlocks(form.values.blocks);
  return (
    <Screen
      title={t(savedId ? 'builder.editTitle' : 'builder.newTitle')}
      actions={
        savedId && (
          <ActionMenu
            title={name}
            variant="onDark"
            actions={[
              {
                title: t('builder.delete'),
                icon: 'delete-outline',
                isDestructive: true,
                onPress: confirmDeletion,
              },
            ]}
          />
        )
      }
      footer={
        <Row gap={8}>
          <Button
            label={t('common.save')}
            variant="secondary"
            onPress={() => submitForm('close')}
            style={styles.half}
          />
          <Button
            label={t('builder.start')}
            icon="play"
            onPress={() => submitForm('start')}
            style={styles.half}
          />
        </Row>
      }>
      <Card>
        <TextField
          {...form.bindTextField('name')}
          label={t('builder.name')}
          placeholder={formatStepSummary(steps, units)}
          maxLength={MAX_TEMPLATE_NAME_LENGTH}
        />
        <StepProfile steps={steps} height={40} />
        <AppText variant="caption" color="textMuted">
          {formatEstimate(steps)}
        </AppText>
      </Card>
      <BlockEditor
        blocks={form.values.blocks}
        onChange={nextBlocks => form.setFieldValue('blocks', nextBlocks)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
