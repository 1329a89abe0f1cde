import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {List} from '../../components/ListRow';
import {useServices} from '../../core/contexts';
import {buildNewShoe, type Shoe, type ShoeSummary} from '../../domain/connections/shoes';
import {deleteShoe, saveShoe} from '../../services/connections/shoes';
import {ShoeForm} from './ShoeForm';
import {ShoeRow} from './ShoeRow';

function ShoeSheet({shoe, onClose}: {shoe: Shoe; onClose(): void}) {
  const {t} = useTranslation();
  const {queryClient} = useServices();
  const requestConfirmation = useConfirmation();
  const isNew = shoe.name === '';

  function handleSave(changedShoe: Shoe): void {
    saveShoe(queryClient, changedShoe);
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('shoes.deleteTitle', {name: shoe.name}),
      message: t('shoes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteShoe(queryClient, shoe.id);
    }
  }

  return (
    <BottomSheet title={t(isNew ? 'shoes.add' : 'shoes.edit')} isVisible onClose={onClose}>
      <ShoeForm shoe={shoe} isNew={isNew} onSave={handleSave} />
      {!isNew && (
        <Button label={t('shoes.delete')} variant="dangerText" onPress={confirmDeletion} />
      )}
    </BottomSheet>
  );
}

export function ShoesCard({shoes}: {shoes: ShoeSummary[]}) {
  const {t} = useTranslation();
  const {clock} = useServices().adapters;
  const [editedShoe, setEditedShoe] = useState<Shoe | null>(null);
  return (
    <>
      <Card
        title={t('shoes.title')}
        action={{
          label: t('shoes.add'),
          onPress: () => setEditedShoe(buildNewShoe(generateUuid(), '', clock.getTimeMs())),
        }}>
        {shoes.length === 0 ? (
          <AppText color="textMuted">{t('shoes.empty')}</AppText>
        ) : (
          <List>
            {shoes.map(shoe => (
              <ShoeRow key={shoe.id} shoe={shoe} onPress={() => setEditedShoe(shoe)} />
            ))}
          </List>
        )}
      </Card>
      {editedShoe && <ShoeSheet shoe={editedShoe} onClose={() => setEditedShoe(null)} />}
    </>
  );
}
