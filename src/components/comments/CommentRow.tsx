import {useTranslation} from 'react-i18next';

import type {WorkoutComment} from '../../domain/community';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useModerationActions, useProfileAction} from '../../hooks/useModerationActions';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {useIsCommentQueued} from '../../queries/comments';
import {createThemedStyles} from '../../theme/useTheme';
import {ActionMenu, type MenuAction} from '../ActionMenu';
import {AppText} from '../AppText';
import {PersonAvatar} from '../community/PersonAvatar';
import {Column, Row} from '../Layout';

interface CommentRowProps {
  comment: WorkoutComment;
  isDeletable: boolean;
  onDelete(): void;
}

export function CommentRow({comment, isDeletable, onDelete}: CommentRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const {id, author, text} = comment;
  const isQueued = useIsCommentQueued(id);
  const relativeTime = useRelativeTime(comment.createdAt);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...t('comments.deletion', {returnObjects: true}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  const deleteAction: MenuAction = {
    title: t('comments.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const actions = [
    useProfileAction(author.id),
    ...useModerationActions(author, {contentKind: 'comment', contentId: id}),
    isDeletable && deleteAction,
  ];
  const menuTitle = t('comments.commentBy', {name: author.displayName});
  return (
    <Row align="flex-start" style={styles.row}>
      <PersonAvatar person={author} size={36} />
      <Column flex={1} style={styles.body}>
        <Row isWrapping style={styles.byline}>
          <AppText variant="bodyStrong">{author.displayName}</AppText>
          <AppText variant="caption" color={isQueued ? 'warningText' : 'textMuted'}>
            {isQueued ? t('comments.queued') : relativeTime}
          </AppText>
        </Row>
        <AppText selectable>{text}</AppText>
      </Column>
      <ActionMenu
        title={menuTitle}
        label={t('feed.actionsFor', {name: menuTitle})}
        actions={actions}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.border},
  body: {marginLeft: 12},
  byline: {columnGap: 8},
}));
