import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BatteryRestrictionNotice} from '../../components/BatteryRestrictionNotice';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useAdapters} from '../../core/contexts';
import type {RootScreenProps} from '../../navigation/types';
import {QuestionRow} from './QuestionRow';

const QUESTIONS = [
  {topic: 'gps', icon: 'crosshairs-gps'},
  {topic: 'battery', icon: 'battery-alert-variant-outline'},
  {topic: 'sync', icon: 'cloud-sync-outline'},
  {topic: 'cues', icon: 'volume-high'},
  {topic: 'visibility', icon: 'eye-outline'},
  {topic: 'subscription', icon: 'crown-outline'},
] as const;

const DOCUMENTS = [
  {document: 'terms', icon: 'file-document-outline'},
  {document: 'privacy', icon: 'shield-lock-outline'},
  {document: 'credits', icon: 'hand-heart-outline'},
] as const;

export function HelpScreen({navigation}: RootScreenProps<'Help'>) {
  const {t} = useTranslation();
  const {appVersion} = useAdapters().deviceInfo;
  return (
    <Screen
      title={t('help.title')}
      footer={
        <Button
          label={t('support.title')}
          icon="email-outline"
          onPress={() => navigation.navigate('ContactSupport')}
        />
      }>
      <Card title={t('help.questionsTitle')}>
        <List>
          {QUESTIONS.map(({topic, icon}) => (
            <QuestionRow key={topic} icon={icon} question={t(`help.topics.${topic}.question`)}>
              <AppText color="textMuted">{t(`help.topics.${topic}.answer`)}</AppText>
              {topic === 'battery' && <BatteryRestrictionNotice />}
            </QuestionRow>
          ))}
        </List>
      </Card>
      <Card title={t('help.aboutTitle')} caption={t('help.version', {appVersion})}>
        <List>
          {DOCUMENTS.map(({document, icon}) => (
            <ListRow
              key={document}
              icon={icon}
              title={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('LegalDocument', {document})}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}
