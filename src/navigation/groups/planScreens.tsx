import type {CatalogPlan, PlanPreview} from '../../domain/plans/plan';
import {PlanCalendarScreen} from '../../screens/PlanCalendar/PlanCalendarScreen';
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
  PlanSession: {sessionId: string};
};

export const planScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PlanSetup" component={PlanSetupScreen} />
    <RootStack.Screen name="PlanPreview" component={PlanPreviewScreen} />
    <RootStack.Screen name="PlanCalendar" component={PlanCalendarScreen} />
    <RootStack.Screen name="PlanSession" component={PlanSessionScreen} />
  </RootStack.Group>
);
