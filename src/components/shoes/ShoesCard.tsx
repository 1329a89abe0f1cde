import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {useServices} from '../../core/contexts';
import {buildNewShoe, type Shoe, type ShoeSummary} from '../../domain/shoes';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {List} from '../ListRow';
import {ShoeRow} from './ShoeRow';
import {ShoeSheet} from './ShoeSheet';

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
