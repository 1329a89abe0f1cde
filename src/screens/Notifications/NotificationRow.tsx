import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {PersonAvatar} from '../../components/community/PersonAvatar';
import {Icon, IconBadge} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {getAdjustmentIcon} from '../../components/plans/adjustmentIcon';
import {Tag} from '../../components/Tag';
import type {AppNotification} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {describeAdjustment} from '../../utils/planText';

const KIND_ICONS = {
  like: {name: 'heart', color: 'danger'},
  comment: {name: 'comment', color: 'primary'},
  challengeComment: {name: 'comment', color: 'primary'},
  invitation: {name: 'flag-checkered', color: 'primary'},
  follow: {name: 'account-plus', color: 'successText'},
  plan: {name: 'calendar-check', color: 'primary'},
} as const;

export function NotificationRow({notification}: {notification: AppNotification}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const openNotification = useOpenNotification();
  const {kind, actor, planAdjustment, workoutTitle, challengeName, commentText, isRead} =
    notification;
  const message =
    kind === 'plan'
      ? planAdjustment && describeAdjustment(planAdjustment, units)
      : t(`notifications.message.${kind}`, {workoutTitle, challengeName, commentText});
  return (
    <ListRow
      title={
        actor?.displayName ?? t('notifications.planWeek', {weekNumber: planAdjustment?.weekNumber})
      }
      leading={
        actor ? (
          <PersonAvatar person={actor} />
        ) : (
          planAdjustment && <IconBadge name={getAdjustmentIcon(planAdjustment)} />
        )
      }
      trailing={null}
      onPress={() => openNotification(notification)}>
      <AppText numberOfLines={commentText ? 3 : undefined}>{message}</AppText>
      <Row isWrapping gap={6}>
        <Icon {...KIND_ICONS[kind]} size={14} />
        <AppText variant="caption" color="textMuted">
          {useRelativeTime(notification.createdAt)}
        </AppText>
        {!isRead && <Tag label={t('notifications.unread')} />}
      </Row>
    </ListRow>
  );
}
