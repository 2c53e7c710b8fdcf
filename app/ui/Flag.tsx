import {memo, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {parse, SvgAst} from 'react-native-svg';

import {getFlagSvg} from '../services/reference/flags';
import {createThemedStyles} from '../styles/createThemedStyles';
import {Icon} from './Icon';

interface FlagProps {
  iso2: string;
  width?: number;
}

/** Decorative: the country's name is always beside it. */
export const Flag = memo(({iso2, width = 28}: FlagProps): ReactElement => {
  const styles = useStyles();
  const syntaxTree = useMemo(() => {
    const svg = getFlagSvg(iso2);
    return svg ? parse(svg) : null;
  }, [iso2]);
  const size = {width, height: Math.round((width * 2) / 3)};
  const borderRadius = width / 7;

  return (
    <View aria-hidden style={[styles.frame, size, {borderRadius}]}>
      {syntaxTree ? (
        <SvgAst
          ast={syntaxTree}
          override={{...size, preserveAspectRatio: 'xMidYMid slice'}}
        />
      ) : (
        <Icon name="flag" size={width / 2} color="textMuted" />
      )}
      <View style={[styles.outline, {borderRadius}]} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.text,
    opacity: 0.1,
  },
}));
