import {memoize} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {object, string} from 'yup';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Field} from '../../components/form/Field';
import {SubmitControls} from '../../components/form/SubmitControls';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useServices} from '../../core/contexts';
import {i18n} from '../../core/i18n';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {sendSupportMessage, type SupportMessage} from '../../services/api/support.api';
import {buildRequiredTextSchema} from '../../utils/validation';

type Topic = SupportMessage['topic'];

const TOPICS: Topic[] = ['recording', 'sync', 'premium', 'account', 'other'];

const supportMessageSchema = object({
  topic: string().required(() => i18n.t('validation.choice')),
  message: buildRequiredTextSchema(4000),
});

/** An account whose address was claimed by its real owner has none to reply to. */
function useReplyText(): string {
  const {t} = useTranslation();
  const {email, emailStatus} = useAthlete();
  return emailStatus === 'claimed' ? t('support.noReply') : t('support.replyTo', {email});
}

function SupportForm({onSent}: {onSent(): void}) {
  const {t} = useTranslation();
  const {api, adapters} = useServices();
  const replyText = useReplyText();
  // Sending the same text again after a lost response must not mail it twice.
  const [getMessageId] = useState(() => memoize((_text: string) => generateUuid()));
  const form = useForm<{topic: Topic | null; message: string}>({
    initialValues: {topic: null, message: ''},
    validationSchema: supportMessageSchema,
    onSubmit: async ({topic, message}) => {
      await sendSupportMessage(api, {
        ...adapters.deviceInfo,
        id: getMessageId(`${topic} ${message}`),
        topic: topic!,
        message,
      });
      onSent();
    },
  });
  useDiscardGuard(form.values.message !== '');
  return (
    <Card title={t('support.heading')}>
      <Field label={t('support.topic')} error={form.getFieldError('topic')}>
        <Row isWrapping style={styles.topics}>
          {TOPICS.map(topic => (
            <Chip
              key={topic}
              label={t(`support.topics.${topic}`)}
              isSelected={topic === form.values.topic}
              onPress={() => form.setFieldValue('topic', topic)}
            />
          ))}
        </Row>
      </Field>
      <TextField
        {...form.bindTextField('message')}
        label={t('support.message')}
        placeholder={t('support.placeholder')}
        multiline
      />
      <Notice
        icon="information-outline"
        tone="neutral"
        message={t('support.attachedDetails', {...adapters.deviceInfo, replyText})}
      />
      <SubmitControls form={form} label={t('support.submit')} icon="send" />
    </Card>
  );
}

export function ContactSupportScreen({navigation}: RootScreenProps<'ContactSupport'>) {
  const {t} = useTranslation();
  const replyText = useReplyText();
  const [isSent, setIsSent] = useState(false);
  return (
    <Screen title={t('support.title')}>
      {isSent ? (
        <EmptyState
          illustration="mail"
          title={t('support.sentTitle')}
          message={t('support.sentMessage', {replyText})}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <SupportForm onSent={() => setIsSent(true)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: {columnGap: 8},
});
