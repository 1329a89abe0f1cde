import {useTranslation} from 'react-i18next';

import {useShoeChoices} from '../../hooks/useShoeChoices';
import {DropdownField} from '../form/DropdownField';

const NO_SHOE = 'none';

interface ShoeFieldProps {
  activityTypeId: number;
  value: string | null;
  onChange(shoeId: string | null): void;
}

/** Hidden if there is no pair to choose. */
export function ShoeField({activityTypeId, value, onChange}: ShoeFieldProps) {
  const {t} = useTranslation();
  const shoes = useShoeChoices(activityTypeId, value);
  if (shoes.length === 0) {
    return null;
  }
  return (
    <DropdownField
      label={t('shoes.label')}
      options={[
        ...shoes.map(({id, name}) => ({value: id, label: name})),
        {value: NO_SHOE, label: t('shoes.none')},
      ]}
      value={shoes.find(({id}) => id === value)?.id ?? NO_SHOE}
      onChange={shoeId => onChange(shoeId === NO_SHOE ? null : shoeId)}
    />
  );
}
