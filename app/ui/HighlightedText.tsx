import type {ReactElement} from 'react';
import {Text} from 'react-native';

import {findMatchRange} from '../domain/textSearch';
import {createThemedStyles} from '../styles/createThemedStyles';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** Goes inside an `AppText`, whose font it inherits. */
export function HighlightedText({
  text,
  query,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const range = findMatchRange(text, query);
  if (!range) {
    return <>{text}</>;
  }
  return (
    <>
      {text.slice(0, range.start)}
      <Text testID="highlight" style={styles.match}>
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {color: colors.accentText, backgroundColor: colors.accentSoft},
}));
