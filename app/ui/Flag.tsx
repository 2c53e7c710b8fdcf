import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {parse, SvgAst, type JsxAST} from 'react-native-svg';

import {getFlagSvg} from '../services/reference/flags';
import {createThemedStyles} from '../styles/createThemedStyles';
import {Icon} from './Icon';

interface FlagProps {
  iso2: string;
  width?: number;
}

const syntaxTreesByIso2 = new Map<string, JsxAST | null>();

/** Parses each flag once, since a recycled list row changes its flag on every scroll and keystroke. */
function getSyntaxTree(iso2: string): JsxAST | null {
  let syntaxTree = syntaxTreesByIso2.get(iso2);
  if (syntaxTree === undefined) {
    const svg = getFlagSvg(iso2);
    syntaxTree = svg ? parse(svg) : null;
    syntaxTreesByIso2.set(iso2, syntaxTree);
  }
  return syntaxTree;
}

/** Decorative: the country's name is always beside it. */
export const Flag = memo(({iso2, width = 28}: FlagProps): ReactElement => {
  const styles = useStyles();
  const syntaxTree = getSyntaxTree(iso2);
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
    opacity: 0.16,
  },
}));
