import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, type ButtonProps} from '../../components/Button';
import {FormError} from '../../components/form/FormError';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useAdapters} from '../../core/contexts';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePremium} from '../../hooks/usePremium';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {MembershipStatus} from './MembershipStatus';
import {PurchaseOptions} from './PurchaseOptions';
import {useBillingRequest} from './useBillingRequest';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

function FooterLink(buttonProps: ButtonProps) {
  return <Button {...buttonProps} variant="text" isCompact style={styles.link} />;
}

export function SubscriptionPanel() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = useAdapters();
  const {isPremium} = usePremium();
  const {premiumUntil} = useAthlete();
  const isOnline = useIsOnline();
  const request = useBillingRequest();
  const date = moment(premiumUntil).format(DATE_FORMATS.fullDate);
  const isExpired = !isPremium && premiumUntil !== null;
  return (
    <>
      <FormError message={request.failureMessage} />
      {isExpired && !request.failureMessage && (
        <Notice
          icon="clock-outline"
          message={t(isOnline ? 'premium.expired' : 'premium.expiredOffline', {date})}
        />
      )}
      {isPremium ? <MembershipStatus date={date} /> : <PurchaseOptions request={request} />}
      <Row isWrapping justify="center" style={styles.links}>
        {billing && (
          <FooterLink
            label={t('premium.restore')}
            isLoading={request.pendingKind === 'restore'}
            isDisabled={request.pendingKind !== null}
            onPress={() => request.startAction({kind: 'restore'})}
          />
        )}
        {LEGAL_DOCUMENTS.map(document => (
          <FooterLink
            key={document}
            label={t(`premium.legal.${document}`)}
            onPress={() => navigation.navigate('LegalDocument', {document})}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: {marginTop: -10, marginHorizontal: -12},
  link: {paddingHorizontal: 9},
});
