import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsTextLarge} from '../hooks/useIsTextLarge';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Drawn at the start in place of an icon, such as a flag or a checkbox. */
  leading?: ReactNode;
  /** Muted text at the end of the row, or under the title when the text is large. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** A button if it has `onPress`, and otherwise one group for a screen reader. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron,
  isDestructive,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  const isValueStacked = useIsTextLarge();
  const valueText = Boolean(value) && (
    <AppText
      variant="caption"
      color="textMuted"
      style={!isValueStacked && styles.inlineValue}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isValueStacked && valueText}
      </View>
      {!isValueStacked && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!touchableProps.onPress) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
  inlineValue: {maxWidth: '40%'},
});
