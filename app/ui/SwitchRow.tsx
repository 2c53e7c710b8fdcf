import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS} from '../styles/tokens';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      icon={icon}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  trackOn: {justifyContent: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: {backgroundColor: colors.surface},
}));
