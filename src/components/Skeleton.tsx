import {range} from 'lodash';
import type {ReactNode} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useReducedMotion} from '../hooks/useReducedMotion';
import {useTheme} from '../theme/useTheme';
import {Card} from './Card';

const ROW_HEIGHT = 64;

/** A card of placeholder shapes: `Rect` and `Circle` from react-content-loader. */
export function Skeleton({height, children}: {height: number; children: ReactNode}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isReducedMotion = useReducedMotion();
  return (
    <Card>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <ContentLoader
          width="100%"
          height={height}
          animate={!isReducedMotion}
          backgroundColor={colors.border}
          foregroundColor={colors.surfaceMuted}>
          {children}
        </ContentLoader>
      </View>
    </Card>
  );
}

export function ListSkeleton({rowCount = 4}: {rowCount?: number}) {
  return (
    <Skeleton height={rowCount * ROW_HEIGHT - 16}>
      {range(0, rowCount * ROW_HEIGHT, ROW_HEIGHT).flatMap(top => [
        <Rect key={`icon-${top}`} y={top} rx={14} width={48} height={48} />,
        <Rect key={`title-${top}`} x={60} y={top + 8} rx={6} width="55%" height={12} />,
        <Rect key={`subtitle-${top}`} x={60} y={top + 30} rx={5} width="35%" height={10} />,
      ])}
    </Skeleton>
  );
}

/** A title, three metrics, and a chart or a map. */
export function CardSkeleton({height = 220}: {height?: number}) {
  return (
    <Skeleton height={height}>
      <Rect rx={8} width="50%" height={16} />
      {['0%', '35%', '70%'].map(x => (
        <Rect key={x} x={x} y={32} rx={10} width="26%" height={32} />
      ))}
      <Rect y={80} rx={16} width="100%" height={height - 80} />
    </Skeleton>
  );
}
