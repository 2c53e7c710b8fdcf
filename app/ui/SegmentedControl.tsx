import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {useIsTextLarge} from '../hooks/useIsTextLarge';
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
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      // View flattening would mount the segments beside the group, outside its role.
      collapsable={false}
      style={[styles.track, isTextLarge && styles.wrapping, style]}>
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
            <View style={[styles.segment, isSelected && styles.selected]}>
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
  selected: {backgroundColor: colors.surface, boxShadow: SHADOWS.card},
}));
