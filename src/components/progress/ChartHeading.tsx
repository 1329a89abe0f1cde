import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {Column, Row} from '../Layout';
import {Tag} from '../Tag';

interface ChartHeadingProps {
  title: string;
  /** One sentence about the numbers of the chart. */
  sentence: string;
  tag?: ComponentProps<typeof Tag>;
}

export function ChartHeading({title, sentence, tag}: ChartHeadingProps) {
  return (
    <Column gap={4}>
      <Row isWrapping justify="space-between" style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {tag && <Tag {...tag} />}
      </Row>
      <AppText color="textMuted">{sentence}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: {columnGap: 8, rowGap: 4},
  title: {flexShrink: 1},
});
