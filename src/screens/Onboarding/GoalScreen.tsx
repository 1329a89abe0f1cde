import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {usePreferences} from '../../hooks/usePreferences';
import type {RootScreenProps} from '../../navigation/types';
import {usePlanCatalogQuery} from '../../queries/plans';
import {SIZES} from '../../theme/sizes';
import {GoalTile} from './GoalTile';

const GOALS = [
  {name: 'startRunning', illustration: 'workouts', catalogId: 'first_5k', tab: 'PlansTab'},
  {name: 'race', illustration: 'records', catalogId: null, tab: 'PlansTab'},
  {name: 'loseWeight', illustration: 'nutrition', catalogId: 'get_active', tab: 'PlansTab'},
  {name: 'track', illustration: 'map', catalogId: null, tab: 'HomeTab'},
] as const;

/** The last step of a new account's onboarding. */
export function GoalScreen({navigation}: RootScreenProps<'Goal'>) {
  const {t} = useTranslation();
  const [, updatePreferences] = usePreferences();
  const catalogQuery = usePlanCatalogQuery();

  /** Without the catalog, the Plans tab says why it has not loaded. */
  function chooseGoal({catalogId, tab}: (typeof GOALS)[number]): void {
    const catalogPlan = catalogQuery.data?.find(({id}) => id === catalogId);
    const tabs = {name: 'Tabs', params: {screen: tab}} as const;
    const routes = catalogPlan
      ? [tabs, {name: 'PlanSetup', params: {catalogPlan}} as const]
      : [tabs];
    navigation.reset({index: routes.length - 1, routes});
    updatePreferences({isGoalPending: false});
  }

  if (catalogQuery.isLoading) {
    return (
      <Screen kind="plain" title={t('onboardingGoal.title')}>
        <ListSkeleton rowCount={GOALS.length} />
      </Screen>
    );
  }
  return (
    <Screen kind="plain" title={t('onboardingGoal.title')}>
      <Card title={t('onboardingGoal.question')}>
        <AppText color="textMuted">{t('onboardingGoal.message')}</AppText>
      </Card>
      <Row isWrapping gap={SIZES.cardMargin} align="stretch">
        {GOALS.map(goal => (
          <GoalTile
            key={goal.name}
            illustration={goal.illustration}
            title={t(`onboardingGoal.${goal.name}.title`)}
            hint={t(`onboardingGoal.${goal.name}.hint`)}
            onPress={() => chooseGoal(goal)}
          />
        ))}
      </Row>
    </Screen>
  );
}
