import {useTranslation} from 'react-i18next';

import type {Privacy} from '../../domain/workout';
import {SegmentedField} from './SegmentedField';

const PRIVACY_VALUES: Privacy[] = ['private', 'friends', 'public'];

interface PrivacyFieldProps {
  value: Privacy;
  /** Replaces the sentence that says who the value stands for. */
  hint?: string;
  onChange(value: Privacy): void;
}

export function PrivacyField({value, hint, onChange}: PrivacyFieldProps) {
  const {t} = useTranslation();
  return (
    <SegmentedField
      label={t('privacy.label')}
      hint={hint ?? t(`privacy.hint.${value}`)}
      options={PRIVACY_VALUES.map(privacy => ({value: privacy, label: t(`privacy.${privacy}`)}))}
      value={value}
      onChange={onChange}
    />
  );
}
