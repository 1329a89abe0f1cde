import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {createThemedStyles} from '../../theme/useTheme';
import {formatNumber} from '../../utils/format';

const SOURCES = [
  'strava',
  'garmin',
  'appleHealth',
  'runkeeper',
  'polar',
  'googleFit',
  'waypace',
  'other',
] as const;
const STEPS = ['open', 'request', 'choose'] as const;

type Source = (typeof SOURCES)[number];

function SourceSteps({source}: {source: Source}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={12} aria-live="polite">
      {STEPS.map((step, index) => (
        <Row key={step} gap={12} align="flex-start">
          <Column style={styles.stepNumber}>
            <AppText variant="captionStrong" color="primary">
              {formatNumber(index + 1)}
            </AppText>
          </Column>
          <AppText style={styles.stepText}>{t(`imports.sources.${source}.${step}`)}</AppText>
        </Row>
      ))}
      <Notice icon="tray-arrow-down" message={t(`imports.sources.${source}.contents`)} />
    </Column>
  );
}

/** The choice only selects the instructions: the server recognizes an archive by its content. */
export function SourceCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const [selectedSource, setSelectedSource] = useState<Source | null>(null);
  return (
    <Card title={t('imports.sourcesTitle')}>
      <Row gap={8} isWrapping style={styles.chips}>
        {SOURCES.map(source => (
          <Chip
            key={source}
            label={t(`imports.sources.${source}.title`)}
            isSelected={source === selectedSource}
            onPress={() => setSelectedSource(source)}
          />
        ))}
      </Row>
      {selectedSource ? (
        <SourceSteps source={selectedSource} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('imports.sourcesHint')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: {rowGap: 0},
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  stepText: {flex: 1, paddingTop: 3},
}));
