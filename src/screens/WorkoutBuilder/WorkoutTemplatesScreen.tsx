import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Column, Row} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {StepProfile} from '../../components/steps/StepProfile';
import {Touchable} from '../../components/Touchable';
import {expandBlocks} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {type ListedTemplate, useWorkoutTemplates} from '../../hooks/useWorkoutTemplates';
import type {RootScreenProps} from '../../navigation/types';
import {useWorkoutTemplatesQuery} from '../../queries/workoutTemplates';
import {formatStepSummary} from '../../utils/stepText';
import {useEstimateFormatter, useStartTemplate} from './useTemplateActions';

interface TemplateListProps {
  title: string;
  templates: ListedTemplate[];
  onEdit(template: ListedTemplate): void;
}

function TemplateList({title, templates, onEdit}: TemplateListProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const startTemplate = useStartTemplate();
  const formatEstimate = useEstimateFormatter();
  return (
    <Card title={title} style={styles.card}>
      {templates.map(template => {
        const {id, name, blocks} = template;
        const steps = expandBlocks(blocks);
        const summary = formatStepSummary(steps, units);
        return (
          <Row key={id} gap={12}>
            <Touchable
              aria-label={t('templates.use', {name})}
              onPress={() => startTemplate(template)}
              style={styles.template}>
              <Column>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {name}
                  {summary !== name && <AppText color="textMuted">{` · ${summary}`}</AppText>}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {formatEstimate(steps)}
                </AppText>
              </Column>
              <StepProfile steps={steps} height={20} />
            </Touchable>
            <IconButton
              icon="pencil-outline"
              label={t('templates.edit', {name})}
              variant="secondary"
              onPress={() => onEdit(template)}
            />
          </Row>
        );
      })}
    </Card>
  );
}

export function WorkoutTemplatesScreen({navigation}: RootScreenProps<'WorkoutTemplates'>) {
  const {t} = useTranslation();
  const query = useWorkoutTemplatesQuery();
  const {saved, classics} = useWorkoutTemplates();
  return (
    <Screen
      title={t('templates.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('builder.newTitle')}
          icon="plus"
          onPress={() => navigation.navigate('WorkoutBuilder')}
        />
      }>
      <QueryBoundary query={query} skeleton={<CardSkeleton />}>
        {() =>
          saved.length > 0 ? (
            <TemplateList
              title={t('templates.saved')}
              templates={saved}
              onEdit={({id, name, blocks}) =>
                navigation.navigate('WorkoutBuilder', {id, name, blocks})
              }
            />
          ) : (
            <EmptyState
              illustration="intervals"
              title={t('templates.emptyTitle')}
              message={t('templates.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
      <TemplateList
        title={t('templates.classics')}
        templates={classics}
        onEdit={({name, blocks}) => navigation.navigate('WorkoutBuilder', {name, blocks})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  template: {flex: 1, gap: 6},
});
