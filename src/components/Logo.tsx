import {useTranslation} from 'react-i18next';
import Svg, {Circle, Path} from 'react-native-svg';

import {BRAND_COLORS} from '../theme/colors';
import {AppText} from './AppText';
import {Row} from './Layout';

/** The mark and the name, for dark backgrounds. */
export function Logo({size = 28}: {size?: number}) {
  const {t} = useTranslation();
  return (
    <Row gap={10}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path
          d="M3 12l6 14 7-13 6 13 5-14"
          fill="none"
          stroke={BRAND_COLORS.sky}
          strokeWidth={4.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={28.6} cy={5.4} r={3} fill={BRAND_COLORS.green} />
      </Svg>
      <AppText role="heading" variant="metric" color="white">
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
