import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';

export function LegalDocumentScreen({route}: RootScreenProps<'LegalDocument'>) {
  const {t} = useTranslation();
  const {title, sections} = t(`legal.${route.params.document}`, {returnObjects: true});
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
