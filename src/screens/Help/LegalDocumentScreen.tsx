import {useTranslation} from 'react-i18next';

import privacyNotice from '../../../server/waypace/account/privacy_notice.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';

export function LegalDocumentScreen({route}: RootScreenProps<'LegalDocument'>) {
  const {t} = useTranslation();
  const {document} = route.params;
  // The server shows the same privacy notice as a public page.
  const {title, sections} =
    document === 'privacy' ? privacyNotice : t(`legal.${document}`, {returnObjects: true});
  return (
    <Screen title={title}>
      {sections.map(({heading, text}) => (
        <Card key={heading} title={heading}>
          <AppText color="textMuted" selectable>
            {text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}
