// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type PremiumParamList = {
  Premium: {feature?: import('../../hooks/usePremium').PremiumFeature} | undefined;
  HeartRateZones: undefined;
};

export const premiumScreens = <RootStack.Group>{null}</RootStack.Group>;
