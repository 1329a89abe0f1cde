import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {List, RadioRow} from '../../components/ListRow';
import {formatShoeTotal} from '../../components/shoes/ShoeRow';
import {useAthlete} from '../../hooks/useAthlete';
import {useShoeChoices} from '../../hooks/useShoeChoices';
import type {RecordingOptionProps} from './optionProps';
import {SensorChip} from './SensorChip';

/** Until the user chooses, it selects the pair that was used or added last. */
export function ShoeChip({options, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const shoes = useShoeChoices(options.activityTypeId);
  const [chosenId, setChosenId] = useState<string | null>();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedShoe = chosenId === undefined ? shoes[0] : shoes.find(({id}) => id === chosenId);
  const shoeId = selectedShoe?.id ?? null;
  const name = selectedShoe?.name ?? t('shoes.none');

  useEffect(() => {
    if (options.shoeId !== shoeId) {
      onChange({shoeId});
    }
  }, [onChange, options.shoeId, shoeId]);

  function chooseShoe(id: string | null): void {
    setChosenId(id);
    setIsChoosing(false);
  }

  if (shoes.length === 0) {
    return null;
  }
  return (
    <>
      <SensorChip
        icon="shoe-sneaker"
        tone={selectedShoe ? 'info' : 'neutral'}
        label={name}
        accessibilityLabel={t('shoes.chipLabel', {name})}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        title={t('shoes.label')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}>
        <List>
          {shoes.map(shoe => (
            <RadioRow
              key={shoe.id}
              icon="shoe-sneaker"
              title={shoe.name}
              subtitle={formatShoeTotal(shoe, units)}
              isSelected={shoe.id === shoeId}
              onPress={() => chooseShoe(shoe.id)}
            />
          ))}
          <RadioRow
            icon="minus"
            title={t('shoes.none')}
            isSelected={shoeId === null}
            onPress={() => chooseShoe(null)}
          />
        </List>
      </BottomSheet>
    </>
  );
}
