import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import type {CalendarDate} from '../../../domain/userData';
import {useFormatters} from '../../../providers/LocaleProvider';
import {createThemedStyles} from '../../../styles/createThemedStyles';
import {RADIUS} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Touchable} from '../../../ui/Touchable';

interface DateButtonProps {
  label: string;
  date: CalendarDate;
  isInvalid: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function DateButton({
  label,
  date,
  isInvalid,
  onPress,
  style,
}: DateButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formattedDate = useFormatters().formatDate(date);
  return (
    <Touchable
      aria-label={[label, formattedDate].join(t('common.listSeparator'))}
      onPress={onPress}
      style={[styles.button, isInvalid && styles.invalid, style]}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="subheading" color={isInvalid ? 'danger' : 'text'}>
        {formattedDate}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
}));
