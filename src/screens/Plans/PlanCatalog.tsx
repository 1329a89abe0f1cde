import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {LockedCard} from '../../components/LockedCard';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {CardSkeleton} from '../../components/Skeleton';
import {type CatalogPlan, findSuggestedPlan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {usePremium} from '../../hooks/usePremium';
import {useWeeklyDistance} from '../../hooks/useWeeklyDistance';
import {usePlanCatalogQuery} from '../../queries/plans';
import {formatDistance} from '../../utils/format';
import {CatalogCard} from './CatalogCard';

const CARD_HEIGHT = 150;

function CatalogCards({
  catalog,
  weeklyDistanceM,
}: {
  catalog: CatalogPlan[];
  weeklyDistanceM: number;
}) {
  const suggested = findSuggestedPlan(catalog, weeklyDistanceM);
  return sortBy(catalog, plan => plan !== suggested).map(plan => (
    <CatalogCard key={plan.id} plan={plan} isSuggested={plan === suggested} />
  ));
}

export function PlanCatalog() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {isPremium} = usePremium();
  const catalogQuery = usePlanCatalogQuery();
  const weeklyDistanceM = useWeeklyDistance() ?? 0;
  return (
    <>
      <Column style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('planCatalog.question')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {weeklyDistanceM > 0
            ? t('planCatalog.weeklyDistance', {
                distance: formatDistance(weeklyDistanceM, units, 0).text,
              })
            : t('planCatalog.noRecentRuns')}
        </AppText>
      </Column>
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
      <QueryBoundary query={catalogQuery} skeleton={<CardSkeleton height={CARD_HEIGHT} />}>
        {catalog => <CatalogCards catalog={catalog} weeklyDistanceM={weeklyDistanceM} />}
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

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 8},
});
