import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {MissingContent} from '../../components/MissingContent';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {RootScreenProps} from '../../navigation/types';
import {useInviterQuery} from '../../queries/friendLinks';

/** Leads to the profile of the person who sent the link. */
export function FriendLinkScreen({route, navigation}: RootScreenProps<'FriendLink'>) {
  const {t} = useTranslation();
  const inviterQuery = useInviterQuery(route.params.inviteToken);
  const personId = inviterQuery.data?.id;

  useEffect(() => {
    if (personId) {
      navigation.replace('PersonProfile', {personId});
    }
  }, [navigation, personId]);

  return (
    <Screen title={t('friendLink.title')}>
      <QueryBoundary query={inviterQuery} skeleton={<CardSkeleton />}>
        {inviter =>
          !inviter && (
            <MissingContent
              illustration="brokenLink"
              {...t('challenge.invalidLink', {returnObjects: true})}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
