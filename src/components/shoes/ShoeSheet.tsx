import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {useServices} from '../../core/contexts';
import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import {MAX_SHOE_NAME_LENGTH, type Shoe} from '../../domain/shoes';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useDiscardConfirmation} from '../../hooks/useDiscardGuard';
import {type Form, useForm} from '../../hooks/useForm';
import {deleteShoe, saveShoe} from '../../queries/shoes';
import {formatDistanceInput, parseDistanceInput} from '../../utils/distanceInput';
import {getDistanceUnit} from '../../utils/format';
import {buildNumberSchema, buildRequiredTextSchema} from '../../utils/validation';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {SubmitControls} from '../form/SubmitControls';
import {TextField} from '../form/TextField';
import {List, SwitchRow} from '../ListRow';

type ShoeValues = Pick<Shoe, 'name' | 'isRetired'> & {distance: string};

const shoeSchema = object({
  name: buildRequiredTextSchema(MAX_SHOE_NAME_LENGTH),
  distance: buildNumberSchema({min: 0, max: 5000, isOptional: true}),
});

function ShoeFields({form, isNew}: {form: Form<ShoeValues>; isNew: boolean}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <>
      <TextField
        {...form.bindTextField('name')}
        label={t('shoes.name')}
        placeholder={t('shoes.namePlaceholder')}
      />
      <TextField
        {...form.bindTextField('distance')}
        label={t('shoes.initialDistance')}
        hint={t('shoes.initialDistanceHint')}
        unit={t(`units.distance.${units}`)}
        inputMode="decimal"
      />
      {!isNew && (
        <List>
          <SwitchRow
            title={t('shoes.retired')}
            subtitle={t('shoes.retiredHint')}
            isOn={form.values.isRetired}
            onChange={isRetired => form.setFieldValue('isRetired', isRetired)}
          />
        </List>
      )}
    </>
  );
}

export function ShoeSheet({shoe, onClose}: {shoe: Shoe; onClose(): void}) {
  const {t} = useTranslation();
  const unit = getDistanceUnit(RUN_ACTIVITY_TYPE_ID, useAthlete().units);
  const {queryClient} = useServices();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, addedAt} = shoe;
  const isNew = shoe.name === '';
  const form = useForm<ShoeValues>({
    initialValues: {
      name: shoe.name,
      distance: formatDistanceInput(shoe.initialDistanceM, unit),
      isRetired: shoe.isRetired,
    },
    validationSchema: shoeSchema,
    onSubmit: ({name, distance, isRetired}) => {
      const initialDistanceM = parseDistanceInput(distance, unit) ?? 0;
      saveShoe(queryClient, {id, addedAt, name: name.trim(), initialDistanceM, isRetired});
      onClose();
    },
  });

  /** The sheet would cover the dialog, so it is hidden until the user has answered. */
  async function closeIfConfirmed(confirmation: Promise<boolean>): Promise<boolean> {
    setIsConfirming(true);
    const isConfirmed = await confirmation;
    if (isConfirmed) {
      onClose();
    } else {
      setIsConfirming(false);
    }
    return isConfirmed;
  }

  async function confirmDeletion(): Promise<void> {
    const confirmation = requestConfirmation({
      title: t('shoes.deleteTitle', {name: shoe.name}),
      message: t('shoes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (await closeIfConfirmed(confirmation)) {
      deleteShoe(queryClient, id);
    }
  }

  return (
    <BottomSheet
      title={t(isNew ? 'shoes.add' : 'shoes.edit')}
      isVisible={!isConfirming}
      onClose={form.dirty ? () => closeIfConfirmed(confirmDiscard()) : onClose}>
      <ShoeFields form={form} isNew={isNew} />
      <SubmitControls form={form} label={t('common.save')} />
      {!isNew && (
        <Button label={t('shoes.delete')} variant="dangerText" onPress={confirmDeletion} />
      )}
    </BottomSheet>
  );
}
