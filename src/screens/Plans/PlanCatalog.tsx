import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {List, ListRow} from '../../components/ListRow';
import {LockedCard} from '../../components/LockedCard';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListSkeleton} from '../../components/Skeleton';
import type {CatalogPlan} from '../../domain/plans/plan';
import {usePremium} from '../../hooks/usePremium';
import {usePlanCatalogQuery} from '../../queries/plans';

const CATALOG_ICONS: Record<CatalogPlan['id'], IconName> = {
  first_5k: 'shoe-sneaker',
  '5k': 'run',
  '10k': 'run-fast',
  half_marathon: 'medal-outline',
  marathon: 'trophy-outline',
  get_active: 'scale-bathroom',
};

function CatalogRow({catalogPlan}: {catalogPlan: CatalogPlan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CATALOG_ICONS[catalogPlan.id]}
      title={t(`planCatalog.plans.${catalogPlan.id}.title`)}
      subtitle={t(`planCatalog.plans.${catalogPlan.id}.summary`)}
      onPress={() => navigation.navigate('PlanSetup', {catalogPlan})}>
      <AppText variant="captionStrong" color="primary">
        {t('planCatalog.schedule', {
          weekCount: catalogPlan.weekVolumesM.length,
          dayCount: catalogPlan.weekdays.length,
        })}
      </AppText>
    </ListRow>
  );
}

export function PlanCatalog() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPremium} = usePremium();
  const catalogQuery = usePlanCatalogQuery();
  return (
    <>
      {isPremium && (
        <Card title={t('planCatalog.adaptiveTitle')}>
          <AppText color="textMuted">{t('planCatalog.adaptiveMessage')}</AppText>
          <Button
            label={t('planCatalog.buildPlan')}
            icon="trending-up"
            onPress={() => navigation.navigate('PlanSetup')}
          />
        </Card>
      )}
      <QueryBoundary query={catalogQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {catalog => (
          <Card title={t('planCatalog.title')}>
            <List>
              {catalog.map(catalogPlan => (
                <CatalogRow key={catalogPlan.id} catalogPlan={catalogPlan} />
              ))}
            </List>
          </Card>
        )}
      </QueryBoundary>
      {!isPremium && (
        <LockedCard
          feature="adaptivePlans"
          title={t('planCatalog.adaptiveTitle')}
          message={t('planCatalog.adaptiveMessage')}>
          <Notice icon="trending-up" message={t('planCatalog.adaptiveExample')} />
        </LockedCard>
      )}
    </>
  );
}
