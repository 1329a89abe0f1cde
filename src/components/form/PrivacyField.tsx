import {useTranslation} from 'react-i18next';

import type {Privacy} from '../../domain/workout';
import {SegmentedField} from './SegmentedField';

const PRIVACY_VALUES: Privacy[] = ['private', 'friends', 'public'];

export function PrivacyField({value, onChange}: {value: Privacy; onChange(value: Privacy): void}) {
  const {t} = useTranslation();
  return (
    <SegmentedField
      label={t('privacy.label')}
      hint={t(`privacy.hint.${value}`)}
      options={PRIVACY_VALUES.map(privacy => ({value: privacy, label: t(`privacy.${privacy}`)}))}
      value={value}
      onChange={onChange}
    />
  );
}
