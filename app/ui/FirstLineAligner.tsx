import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TextVariant} from '../styles/typography';
import {AppText} from './AppText';

const ZERO_WIDTH_SPACE = '\u200B';

interface FirstLineAlignerProps {
  /** The variant of the adjacent text. */
  variant: TextVariant;
  children: ReactNode;
}

/** Centres an icon on the first line of the adjacent text. An empty line supplies the height at every text size. */
export function FirstLineAligner({
  variant,
  children,
}: FirstLineAlignerProps): ReactElement {
  return (
    <View aria-hidden style={styles.line}>
      {children}
      <AppText variant={variant}>{ZERO_WIDTH_SPACE}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center'},
});
