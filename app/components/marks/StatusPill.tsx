import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {MarkStatus} from '../../domain/userData';
import {mixColors} from '../../styles/colorMath';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {STATUS_ICONS} from './statusIcons';

const TINT_OPACITY = 0.17;

interface StatusPillProps {
  status: MarkStatus | null;
  style?: StyleProp<ViewStyle>;
}

/** Shows a status, or invites a mark. The row around it handles the press. */
export const StatusPill = memo(function StatusPillView({
  status,
  style,
}: StatusPillProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[status ?? 'none'], style]}>
      <Icon
        name={status ? STATUS_ICONS[status] : 'plus'}
        size={14}
        color={status ?? 'textMuted'}
      />
      <AppText
        variant="captionStrong"
        color={status ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.3}>
        {t(status ? `status.${status}` : 'marks.mark')}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: 10,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  none: {borderWidth: 1, borderColor: colors.border},
  been: {backgroundColor: mixColors(colors.been, colors.surface, TINT_OPACITY)},
  want: {backgroundColor: mixColors(colors.want, colors.surface, TINT_OPACITY)},
  lived: {
    backgroundColor: mixColors(colors.lived, colors.surface, TINT_OPACITY),
  },
}));
