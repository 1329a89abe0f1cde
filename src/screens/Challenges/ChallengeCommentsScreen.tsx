import {CommentThreadScreen} from '../../components/comments/CommentThreadScreen';
import type {RootScreenProps} from '../../navigation/types';
import {ChallengeBoundary} from './ChallengeBoundary';

export function ChallengeCommentsScreen({route}: RootScreenProps<'ChallengeComments'>) {
  return (
    <ChallengeBoundary challengeId={route.params.challengeId}>
      {({id, name, isCreator}, refetch) => (
        <CommentThreadScreen
          title={name}
          thread={{kind: 'challenge', id}}
          canDeleteAll={isCreator}
          onRefresh={refetch}
        />
      )}
    </ChallengeBoundary>
  );
}
