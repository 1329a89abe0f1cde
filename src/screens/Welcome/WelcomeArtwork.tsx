import {range} from 'lodash';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {BRAND_COLORS} from '../../theme/colors';

const STREET_PATH = [
  ...range(-40, 460, 38).map(x => `M${x} 30q18 70 34 170`),
  ...[70, 100, 178, 204].map(y => `M-20 ${y}q210 -10 430 -48`),
].join('');
const RIVER_PATH = 'M-20 158c120-8 220-50 430-62';
const ROUTE_PATH =
  'M52 178l-8-52 6-30 48-6 52-28 74-22 38-22 20 26 34 6 34 34 6 42-62 20-70 8-6 14-92 12z';

/** A loop over two bridges of a stylised city. */
export function WelcomeArtwork() {
  const {sky, white, green} = BRAND_COLORS;
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="0 0 390 210" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={STREET_PATH} stroke={white} strokeOpacity={0.07} strokeWidth={2} />
          <Path d={RIVER_PATH} stroke={sky} strokeOpacity={0.2} strokeWidth={30} />
          <Path d={ROUTE_PATH} stroke={sky} strokeWidth={5} />
        </G>
        <Circle cx={52} cy={178} r={7} fill={green} stroke={white} strokeWidth={3} />
        <Circle cx={294} cy={146} r={18} fill={sky} fillOpacity={0.3} />
        <Circle cx={294} cy={146} r={8} fill={sky} stroke={white} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {flex: 1, minHeight: 120},
});
