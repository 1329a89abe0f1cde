import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import type {RouteDetails} from '../../domain/routes/route';
import {type Form, useForm} from '../../hooks/useForm';
import {buildRequiredTextSchema} from '../../utils/validation';
import {BottomSheet, type SheetProps} from '../BottomSheet';
import {PrivacyField} from '../form/PrivacyField';
import {SubmitControls} from '../form/SubmitControls';
import {TextField} from '../form/TextField';
import {Notice} from '../Notice';

const MAX_NAME_LENGTH = 100;

const routeSchema = object({name: buildRequiredTextSchema(MAX_NAME_LENGTH)});

export function useRouteForm(
  {name = '', privacy = 'private'}: Partial<RouteDetails>,
  onSubmit: (details: RouteDetails) => Promise<void>,
): Form<RouteDetails> {
  return useForm({initialValues: {name, privacy}, validationSchema: routeSchema, onSubmit});
}

/** Says how much of a shared route other people see. */
export function SharingNotice({isFromWorkout}: {isFromWorkout?: boolean}) {
  const {t} = useTranslation();
  const message = t(isFromWorkout ? 'routeForm.redactedNotice' : 'routeForm.wholeRouteNotice');
  return <Notice icon="shield-home-outline" message={message} />;
}

interface RouteFieldsProps {
  form: Form<RouteDetails>;
  isFromWorkout?: boolean;
}

export function RouteFields({form, isFromWorkout}: RouteFieldsProps) {
  const {t} = useTranslation();
  const {privacy} = form.values;
  return (
    <>
      <TextField {...form.bindTextField('name')} label={t('routeForm.name')} />
      <PrivacyField value={privacy} onChange={value => form.setFieldValue('privacy', value)} />
      {privacy !== 'private' && <SharingNotice isFromWorkout={isFromWorkout} />}
    </>
  );
}

/** The caller holds the form, so closing the sheet loses nothing that was typed. */
export function SaveRouteSheet({form, ...sheetProps}: SheetProps & {form: Form<RouteDetails>}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('routeForm.saveRoute')} {...sheetProps}>
      <RouteFields form={form} />
      <SubmitControls form={form} label={t('common.save')} />
    </BottomSheet>
  );
}
