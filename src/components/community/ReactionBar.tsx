import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {SharedWorkout} from '../../domain/community';
import {useToggleLike} from '../../queries/sharedWorkouts';
import {SIZES} from '../../theme/sizes';
import {formatNumber} from '../../utils/format';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Layout';
import {Tag} from '../Tag';
import {Touchable} from '../Touchable';

interface ReactionBarProps {
  workout: SharedWorkout;
  onCommentPress(): void;
}

export function ReactionBar({workout, onCommentPress}: ReactionBarProps) {
  const {t} = useTranslation();
  const {
    isLiked,
    likeCount,
    commentCount,
    recordKinds: [recordKind],
  } = workout;
  return (
    <Row isWrapping gap={12} style={styles.bar}>
      <Touchable
        aria-label={`${t(isLiked ? 'feed.unlike' : 'feed.like')}, ${t('feed.likes', {count: likeCount})}`}
        onPress={useToggleLike(workout)}
        style={styles.button}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={24}
          color={isLiked ? 'danger' : 'textMuted'}
        />
        <AppText variant="bodyStrong">{formatNumber(likeCount)}</AppText>
      </Touchable>
      <Touchable
        aria-label={t('feed.comments', {count: commentCount})}
        onPress={onCommentPress}
        style={styles.button}>
        <Icon name="comment-outline" color="textMuted" />
        <AppText variant="bodyStrong">{formatNumber(commentCount)}</AppText>
      </Touchable>
      {recordKind && (
        <Tag
          label={t(`records.badge.${recordKind}`)}
          icon="trophy"
          tone="warning"
          style={styles.badge}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {marginTop: -8, marginBottom: -10},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: SIZES.minTouchTarget,
    minHeight: SIZES.minTouchTarget,
  },
  badge: {marginLeft: 'auto'},
});
