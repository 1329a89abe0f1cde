import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Layout';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalConsent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <AppText variant="caption" color="textMuted" align="center">
        {t('legal.consent')}
      </AppText>
      <Row justify="center" isWrapping>
        {DOCUMENTS.map(document => (
          <Button
            key={document}
            label={t(`legal.${document}.title`)}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('LegalDocument', {document})}
          />
        ))}
      </Row>
    </Column>
  );
}
