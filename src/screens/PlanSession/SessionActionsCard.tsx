import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../core/toast';
import {listMoveTargets, type Plan, type PlanSession} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {usePlanMutation} from '../../queries/plans';
import {updatePlanSession} from '../../services/api/plans.api';
import {MoveSessionForm} from './MoveSessionForm';
import {ResizeSessionForm} from './ResizeSessionForm';

export function SessionActionsCard({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const skipMutation = usePlanMutation(updatePlanSession);
  const [openSheet, setOpenSheet] = useState<'move' | 'resize' | null>(null);
  const formProps = {plan, session, onClose: () => setOpenSheet(null)};
  const canMove = listMoveTargets(plan, session, today).length > 0;
  const isUpcoming = session.date >= today;
  const isSkipped = session.status === 'skipped';

  function toggleSkipped(): void {
    skipMutation.mutate(
      {planId: plan.id, sessionId: session.id, isSkipped: !isSkipped},
      {onError: showErrorToast},
    );
  }

  if (!canMove && !isUpcoming) {
    return null;
  }
  return (
    <Card>
      <List>
        {canMove && (
          <ListRow
            icon="calendar-arrow-right"
            title={t('planSession.move')}
            onPress={() => setOpenSheet('move')}
          />
        )}
        {isUpcoming && (
          <>
            {session.sizeRange && (
              <ListRow
                icon="arrow-expand-horizontal"
                title={t('planSession.resize')}
                onPress={() => setOpenSheet('resize')}
              />
            )}
            <ListRow
              icon="playlist-plus"
              title={t('planSession.replace')}
              onPress={() =>
                navigation.navigate('PlanChange', {kind: 'custom', date: session.date})
              }
            />
            <ListRow
              icon={isSkipped ? 'undo' : 'debug-step-over'}
              title={t(isSkipped ? 'planSession.restore' : 'planSession.skip')}
              trailing={skipMutation.isPending && <ActivityIndicator />}
              onPress={toggleSkipped}
            />
          </>
        )}
      </List>
      {openSheet && (
        <BottomSheet title={t(`planSession.${openSheet}`)} isVisible onClose={formProps.onClose}>
          {openSheet === 'move' ? (
            <MoveSessionForm {...formProps} />
          ) : (
            <ResizeSessionForm {...formProps} />
          )}
        </BottomSheet>
      )}
    </Card>
  );
}
