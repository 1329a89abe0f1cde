import {useTranslation} from 'react-i18next';

import type {Units} from '../../domain/units';
import {Field} from '../form/Field';
import {SegmentedControl} from '../SegmentedControl';

const UNIT_SYSTEMS: Units[] = ['metric', 'imperial'];

export function UnitsField({value, onChange}: {value: Units; onChange(units: Units): void}) {
  const {t} = useTranslation();
  const options = UNIT_SYSTEMS.map(units => ({
    value: units,
    label: t(`profile.unitSystems.${units}`),
  }));
  return (
    <Field label={t('profile.units')}>
      <SegmentedControl
        label={t('profile.units')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
