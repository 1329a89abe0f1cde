import {useTranslation} from 'react-i18next';

import type {Units} from '../../domain/units';
import {SegmentedField} from '../form/SegmentedField';

const UNIT_SYSTEMS: Units[] = ['metric', 'imperial'];

export function UnitsField({value, onChange}: {value: Units; onChange(units: Units): void}) {
  const {t} = useTranslation();
  const options = UNIT_SYSTEMS.map(units => ({
    value: units,
    label: t(`profile.unitSystems.${units}`),
  }));
  return (
    <SegmentedField
      label={t('profile.units')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
