import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {usePreferences} from '../../hooks/usePreferences';
import type {RootScreenProps} from '../../navigation/types';
import {usePlanCatalogQuery} from '../../queries/plans';

const GOALS = [
  {name: 'startRunning', icon: 'shoe-sneaker', catalogId: 'first_5k', tab: 'PlansTab'},
  {name: 'race', icon: 'flag-checkered', catalogId: null, tab: 'PlansTab'},
  {name: 'loseWeight', icon: 'scale-bathroom', catalogId: 'get_active', tab: 'PlansTab'},
  {name: 'track', icon: 'map-marker-path', catalogId: null, tab: 'HomeTab'},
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
        <List>
          {GOALS.map(goal => (
            <ListRow
              key={goal.name}
              icon={goal.icon}
              title={t(`onboardingGoal.${goal.name}.title`)}
              subtitle={t(`onboardingGoal.${goal.name}.hint`)}
              onPress={() => chooseGoal(goal)}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}
