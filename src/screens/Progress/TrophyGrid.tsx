import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Medal} from '../../components/progress/Medal';
import {i18n} from '../../core/i18n';
import {isEarned, type Trophy} from '../../domain/progress/trophies';
import type {Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {formatElevation, formatShortDistance} from '../../utils/format';

/** A larger name would not fit a quarter of a small phone. */
const MAX_FONT_SCALE = 1.1;
const MEDALS: Record<Trophy['kind'], ComponentProps<typeof Medal>> = {
  firstRun: {icon: 'run-fast', gradient: 'gold'},
  streak: {icon: 'fire', gradient: 'red'},
  runDistance: {icon: 'medal', gradient: 'blue'},
  totalDistance: {icon: 'map-marker-distance', gradient: 'green'},
  elevationGain: {icon: 'image-filter-hdr', gradient: 'violet'},
};

export function formatAmount({kind}: Trophy, amount: number, units: Units): string {
  switch (kind) {
    case 'firstRun':
      return i18n.t('trophies.runs', {count: amount});
    case 'streak':
      return i18n.t('trophies.weeks', {count: amount});
    case 'elevationGain':
      return formatElevation(amount, units).text;
    default:
      return formatShortDistance(amount, units).text;
  }
}

function formatTrophyName(trophy: Trophy, units: Units): string {
  switch (trophy.kind) {
    case 'firstRun':
      return i18n.t('trophies.firstRun');
    case 'runDistance':
      return i18n.t(`trophies.races.${trophy.race}`);
    case 'elevationGain':
      return i18n.t(`trophies.summits.${trophy.summit}`);
    default:
      return formatAmount(trophy, trophy.target, units);
  }
}

/** A trophy that is not earned says how far the user is. */
export function TrophyGrid({trophies}: {trophies: Trophy[]}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <Row isWrapping align="flex-start" style={styles.grid}>
      {trophies.map(trophy => {
        const name = formatTrophyName(trophy, units);
        const isTrophyEarned = isEarned(trophy);
        const medal = MEDALS[trophy.kind];
        const status = isTrophyEarned
          ? t('trophies.earned')
          : t('trophies.share', {percent: Math.floor((100 * trophy.value) / trophy.target)});
        return (
          <Column
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${status}`}
            align="center"
            style={styles.cell}>
            <Medal icon={medal.icon} gradient={isTrophyEarned ? medal.gradient : null} />
            <AppText
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.name}>
              {name}
            </AppText>
            {!isTrophyEarned && (
              <AppText
                variant="caption"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {status}
              </AppText>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {rowGap: 16},
  cell: {width: '25%'},
  name: {marginTop: 4},
});
