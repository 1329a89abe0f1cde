import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {object, string} from 'yup';

import {Card} from '../../components/Card';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {List, RadioRow} from '../../components/ListRow';
import {useServices} from '../../core/contexts';
import {i18n} from '../../core/i18n';
import {showSuccessMessage} from '../../core/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {sendReport} from '../../services/api/people.api';
import type {Schemas} from '../../services/api/schemas';
import {buildTextSchema} from '../../utils/validation';

type ReportReason = Schemas['ReportCreate']['reason'];

const REASONS: ReportReason[] = ['harassment', 'inappropriate', 'spam', 'privacy', 'other'];

const reportSchema = object({
  reason: string().required(() => i18n.t('validation.choice')),
  details: buildTextSchema(1000),
});

export function ReportScreen({route, navigation}: RootScreenProps<'Report'>) {
  const {t} = useTranslation();
  const {api} = useServices();
  const [id] = useState(() => generateUuid());
  const form = useForm<{reason: ReportReason | null; details: string}>({
    initialValues: {reason: null, details: ''},
    validationSchema: reportSchema,
    onSubmit: async ({reason, details}) => {
      await sendReport(api, {...route.params, id, reason: reason!, details});
      showSuccessMessage(t('report.sent'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form.values.details !== '' && !form.isSubmitting);
  return (
    <FormScreen
      title={t(`report.title.${route.params.contentKind}`)}
      form={form}
      submitLabel={t('report.send')}>
      <Card title={t('report.question')}>
        <Field label={t('report.question')} isLabelHidden error={form.getFieldError('reason')}>
          <List>
            {REASONS.map(reason => (
              <RadioRow
                key={reason}
                title={t(`report.reasons.${reason}`)}
                isSelected={form.values.reason === reason}
                onPress={() => form.setFieldValue('reason', reason)}
              />
            ))}
          </List>
        </Field>
      </Card>
      <Card>
        <TextField
          {...form.bindTextField('details')}
          label={t('report.details')}
          hint={t('report.hint')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
