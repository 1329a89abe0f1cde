import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {TONES} from '../../components/Tag';
import {useSubscriptionQuery} from '../../queries/premium';

/** `date` is the formatted `premiumUntil`. */
export function MembershipStatus({date}: {date: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useSubscriptionQuery();
  // The text of `granted` says nothing of renewal, so it is also true before the query answers.
  const status =
    !data || data.status === 'none' || data.status === 'expired' ? 'granted' : data.status;
  const isCancelled = status === 'cancelled';
  const {foreground, background} = TONES[isCancelled ? 'warning' : 'success'];
  return (
    <>
      <Column gap={8} align="center">
        <IconBadge
          name={isCancelled ? 'calendar-end' : 'check-decagram'}
          size={64}
          color={foreground}
          background={background}
        />
        <AppText role="heading" variant="title" align="center">
          {t(`premium.status.${status}.title`)}
        </AppText>
        <AppText color="textMuted" align="center">
          {t(`premium.status.${status}.message`, {date})}
        </AppText>
      </Column>
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}
