import {AppText} from '../AppText';

/** Says what a chart shows, until a tap selects a value. */
export function ChartCaption({caption, selection}: {caption: string; selection?: string}) {
  return (
    <AppText
      aria-live="polite"
      variant={selection ? 'captionStrong' : 'caption'}
      color={selection ? 'text' : 'textMuted'}
      align="center">
      {selection ?? caption}
    </AppText>
  );
}
