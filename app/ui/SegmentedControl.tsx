import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {useIsTextLarge} from '../hooks/useIsTextLarge';
import {useTheme} from '../providers/ThemeProvider';
import {mixColors} from '../styles/colorMath';
import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const {isDark} = useTheme();
  const isTextLarge = useIsTextLarge();
  const selectedStyle = isDark ? styles.selectedDark : styles.selectedLight;
  return (
    // Without this column, Yoga would stretch the track to all available width, even beside a sibling.
    <View style={style}>
      <View
        role="radiogroup"
        // View flattening would mount the segments beside the group, outside its role.
        collapsable={false}
        style={[styles.track, isTextLarge && styles.wrapping]}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}>
              <View style={[styles.segment, isSelected && selectedStyle]}>
                <AppText
                  variant="captionStrong"
                  color={isSelected ? 'text' : 'textMuted'}
                  maxFontSizeMultiplier={1.5}
                  isCentered>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  // A segment moves to the next line, where shrinking it would break a word.
  wrapping: {flexWrap: 'wrap'},
  target: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 9,
  },
  selectedLight: {backgroundColor: colors.surface, boxShadow: SHADOWS.card},
  // In a dark theme, `surface` is darker than the track.
  selectedDark: {
    backgroundColor: mixColors(colors.text, colors.surfaceMuted, 0.2),
  },
}));
