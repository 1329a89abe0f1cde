import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Illustration, type IllustrationName} from './illustrations/Illustration';
import {Column} from './Layout';

export interface IllustratedHeadingProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function IllustratedHeading({illustration, title, message}: IllustratedHeadingProps) {
  return (
    <>
      <Illustration name={illustration} />
      <Column gap={4} style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  text: {marginBottom: 4},
});
