import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import type {RouteDetails, RouteOrigin} from '../../domain/routes/route';
import {type Form, useForm} from '../../hooks/useForm';
import {buildRequiredTextSchema} from '../../utils/validation';
import {BottomSheet, type SheetProps} from '../BottomSheet';
import {PrivacyField} from '../form/PrivacyField';
import {SubmitControls} from '../form/SubmitControls';
import {TextField} from '../form/TextField';
import {RouteSharing} from './RouteSharing';

const MAX_NAME_LENGTH = 100;

const routeSchema = object({name: buildRequiredTextSchema(MAX_NAME_LENGTH)});

export function useRouteForm(
  {name = '', privacy = 'private', isSharedWhole = false}: Partial<RouteDetails>,
  onSubmit: (details: RouteDetails) => Promise<void>,
): Form<RouteDetails> {
  return useForm({
    initialValues: {name, privacy, isSharedWhole},
    validationSchema: routeSchema,
    onSubmit,
  });
}

export interface RouteFieldsProps extends RouteOrigin {
  form: Form<RouteDetails>;
  polyline: string;
  hasLink?: boolean;
}

export function RouteFields({form, hasLink, ...sharingProps}: RouteFieldsProps) {
  const {t} = useTranslation();
  const {privacy, isSharedWhole} = form.values;
  // Changing the privacy to private turns the link off.
  const keepsLink = hasLink && (privacy !== 'private' || form.initialValues.privacy === 'private');
  const linkHint = keepsLink ? t(`routeSharing.withLink.${privacy}`) : t('routeSharing.endsLink');
  return (
    <>
      <TextField {...form.bindTextField('name')} label={t('routeForm.name')} />
      <PrivacyField
        value={privacy}
        hint={hasLink ? linkHint : undefined}
        onChange={value => form.setFieldValue('privacy', value)}
      />
      {(privacy !== 'private' || keepsLink) && (
        <RouteSharing
          {...sharingProps}
          isSharedWhole={isSharedWhole}
          onSharedWholeChange={value => form.setFieldValue('isSharedWhole', value)}
        />
      )}
    </>
  );
}

/** The caller holds the form, so closing the sheet loses nothing that was typed. */
export function SaveRouteSheet({isVisible, onClose, ...fieldProps}: SheetProps & RouteFieldsProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('routeForm.saveRoute')} isVisible={isVisible} onClose={onClose}>
      <RouteFields {...fieldProps} />
      <SubmitControls form={fieldProps.form} label={t('common.save')} />
    </BottomSheet>
  );
}
