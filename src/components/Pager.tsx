import {AppText} from './AppText';
import {IconButton} from './Button';
import {Column, Row} from './Layout';

interface PagerProps {
  title: string;
  subtitle: string;
  previous: {label: string; isDisabled: boolean};
  next: {label: string; isDisabled: boolean};
  onChange(offset: -1 | 1): void;
}

/** A card's heading, with buttons for the previous and the next page. */
export function Pager({title, subtitle, previous, next, onChange}: PagerProps) {
  return (
    <Row gap={4}>
      <Column flex={1}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </Column>
      <IconButton {...previous} icon="chevron-left" variant="muted" onPress={() => onChange(-1)} />
      <IconButton {...next} icon="chevron-right" variant="muted" onPress={() => onChange(1)} />
    </Row>
  );
}
