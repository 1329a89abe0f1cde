import type {PremiumFeature} from '../../hooks/usePremium';
import {HeartRateZonesScreen} from '../../screens/HeartRateZones/HeartRateZonesScreen';
import {PremiumScreen} from '../../screens/Premium/PremiumScreen';
import {COVER_OPTIONS, RootStack} from '../RootStack';

export type PremiumParamList = {
  Premium: {feature?: PremiumFeature} | undefined;
  HeartRateZones: undefined;
};

export const premiumScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Premium" component={PremiumScreen} options={COVER_OPTIONS} />
    <RootStack.Screen name="HeartRateZones" component={HeartRateZonesScreen} />
  </RootStack.Group>
);
