import {chunk, range} from 'lodash';
import {useTranslation} from 'react-i18next';

import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Field} from '../form/Field';
import {Column, Row} from '../Layout';
import {Touchable} from '../Touchable';

const EFFORT_ROWS = chunk(range(1, 11), 5);
/** One for each pair of effort values. */
const EFFORT_LEVELS = ['veryEasy', 'easy', 'moderate', 'hard', 'maximal'] as const;

/** Pressing the selected value clears it. */
export function EffortField({
  value,
  onChange,
}: {
  value: number | null;
  onChange(effort: number | null): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const level = value === null ? 'unrated' : EFFORT_LEVELS[Math.ceil(value / 2) - 1]!;
  return (
    <Field label={t('effort.label')} hint={t(`effort.levels.${level}`)}>
      <Column role="radiogroup" aria-label={t('effort.label')} gap={4}>
        {EFFORT_ROWS.map(efforts => (
          <Row key={efforts[0]} gap={4}>
            {efforts.map(effort => (
              <Touchable
                key={effort}
                role="radio"
                aria-label={t('effort.value', {effort})}
                aria-checked={effort === value}
                onPress={() => onChange(effort === value ? null : effort)}
                style={[styles.option, effort === value && styles.selected]}>
                <AppText variant="bodyStrong" color={effort === value ? 'onPrimary' : 'text'}>
                  {effort}
                </AppText>
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.minTouchTarget,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.primary},
}));
