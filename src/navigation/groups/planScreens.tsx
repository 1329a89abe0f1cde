import type {CatalogPlan, PlanPreview} from '../../domain/plans/plan';
import {GoalScreen} from '../../screens/Onboarding/GoalScreen';
import {PlanCalendarScreen} from '../../screens/PlanCalendar/PlanCalendarScreen';
import type {PlanChangeKind} from '../../screens/PlanChange/ChangeFormScreen';
import {PlanChangeScreen} from '../../screens/PlanChange/PlanChangeScreen';
import {PlanSessionScreen} from '../../screens/PlanSession/PlanSessionScreen';
import {PlanPreviewScreen} from '../../screens/PlanSetup/PlanPreviewScreen';
import {PlanSetupScreen} from '../../screens/PlanSetup/PlanSetupScreen';
import type {PlanRequest} from '../../services/api/plans.api';
import {RootStack} from '../RootStack';

export type PlanParamList = {
  /** Without a `catalogPlan` it sets up a personalized plan. */
  PlanSetup: {catalogPlan: CatalogPlan} | undefined;
  PlanPreview: {request: PlanRequest; preview: PlanPreview};
  PlanCalendar: undefined;
  /** `date` preselects the day of the user's own workout, or is the first date of a break to edit. */
  PlanChange: {kind: PlanChangeKind; date?: string};
  Goal: undefined;
  PlanSession: {sessionId: string};
};

export const planScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PlanSetup" component={PlanSetupScreen} />
    <RootStack.Screen name="PlanPreview" component={PlanPreviewScreen} />
    <RootStack.Screen name="PlanCalendar" component={PlanCalendarScreen} />
    <RootStack.Screen name="PlanSession" component={PlanSessionScreen} />
    <RootStack.Screen name="PlanChange" component={PlanChangeScreen} />
    <RootStack.Screen name="Goal" component={GoalScreen} />
  </RootStack.Group>
);
