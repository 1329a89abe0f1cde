import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import {BRAND_COLORS} from '../../theme/colors';

/** They extend beyond the view box, to the edges of a wider screen. */
const STREET_PATH = [
  'M-200 96L48 84 118 56l84-18 60-26M262 12l60 34 268-30',
  'M-200 206l252-24 96-8 88-18 130-22 224-18',
  'M20 4l28 80 8 126M104 0l14 56 6 50M196 0l6 38 12 54M322 46l18-46M322 46l32 88 10 76',
  'M148 174l4 36M236 156l12 54M298 146l6 64M-200 52l234-6L150 8M80 210l310-26 200 6',
].join('');
const RIVER_PATH = 'M-200 160C40 160 120 128 210 114s200-26 380-30';
const ROUTE_PATH =
  'M54 182l-5-86q-1-12 10-16l59-24 84-18 50-22q10-4 19 1l45 26q6 3 8 9l26 70q4 13-9 16l-47 8';
const REMAINING_PATH = 'M294 146l-58 10-88 18-94 8';

/** A run over two bridges of a stylised city, whose streets fade out at the top and the bottom. */
export function WelcomeArtwork() {
  const {sky, white, green} = BRAND_COLORS;
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="0 0 390 210" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="streets" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={white} stopOpacity={0} />
            <Stop offset="0.3" stopColor={white} stopOpacity={0.12} />
            <Stop offset="0.8" stopColor={white} stopOpacity={0.12} />
            <Stop offset="1" stopColor={white} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIVER_PATH} stroke={sky} strokeOpacity={0.2} strokeWidth={30} />
          <Path d={STREET_PATH} stroke="url(#streets)" strokeWidth={3} />
          <Path d={ROUTE_PATH} stroke={sky} strokeOpacity={0.18} strokeWidth={14} />
          <Path d={ROUTE_PATH} stroke={sky} strokeWidth={5} />
          <Path d={REMAINING_PATH} stroke={white} strokeWidth={4} strokeDasharray="0.5 10" />
        </G>
        <Circle cx={54} cy={182} r={7} fill={green} stroke={white} strokeWidth={3} />
        <Circle cx={294} cy={146} r={18} fill={sky} fillOpacity={0.3} />
        <Circle cx={294} cy={146} r={8} fill={sky} stroke={white} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {flex: 1, minHeight: 120},
});
