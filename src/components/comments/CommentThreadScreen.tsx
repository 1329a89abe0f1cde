import {type ReactNode, useRef} from 'react';
import {type FlatList, StyleSheet, type TextInput} from 'react-native';

import type {CommentThread, WorkoutComment} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import {useComments} from '../../queries/comments';
import {SIZES} from '../../theme/sizes';
import type {ButtonProps} from '../Button';
import {CardCell} from '../CardCell';
import {Column} from '../Layout';
import {ListScreen} from '../Screen';
import {CommentComposer} from './CommentComposer';
import {CommentRow} from './CommentRow';
import {CommentsHeading} from './CommentsHeading';

interface CommentThreadScreenProps {
  title: string;
  thread: CommentThread;
  /** The user owns the thread, and may delete others' comments too. */
  canDeleteAll: boolean;
  headingAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  renderSubject?(focusComposer: () => void): ReactNode;
  onRefresh(): void;
}

export function CommentThreadScreen({
  title,
  thread,
  canDeleteAll,
  headingAction,
  renderSubject,
  onRefresh,
}: CommentThreadScreenProps) {
  const athlete = useAthlete();
  const {query, refreshList, addComment, deleteComment} = useComments(thread, athlete);
  const comments = [...(query.data ?? [])].reverse();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<WorkoutComment>>(null);
  // The list renders and measures rows in batches, so its end moves several times after a comment.
  const isFollowingEndRef = useRef(false);

  function followEnd(_width: number, height: number): void {
    if (isFollowingEndRef.current) {
      listRef.current?.scrollToOffset({offset: height, animated: false});
    }
  }

  function stopFollowingEnd(): void {
    isFollowingEndRef.current = false;
  }

  function sendComment(text: string): void {
    isFollowingEndRef.current = true;
    addComment(text);
  }

  return (
    <ListScreen
      ref={listRef}
      title={title}
      data={comments}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap={SIZES.cardMargin}>
          {renderSubject?.(() => inputRef.current?.focus())}
          <CommentsHeading query={query} action={headingAction} onShowEarlier={stopFollowingEnd} />
        </Column>
      }
      renderItem={({item: comment, index}) => (
        <CardCell isLast={index === comments.length - 1}>
          <CommentRow
            comment={comment}
            isDeletable={canDeleteAll || athlete.id === comment.author.id}
            onDelete={() => deleteComment(comment.id)}
          />
        </CardCell>
      )}
      footer={<CommentComposer inputRef={inputRef} onSubmit={sendComment} />}
      onContentSizeChange={followEnd}
      onScrollBeginDrag={stopFollowingEnd}
      onRefresh={() => {
        onRefresh();
        return refreshList();
      }}
    />
  );
}

const styles = StyleSheet.create({content: {gap: 0}});
