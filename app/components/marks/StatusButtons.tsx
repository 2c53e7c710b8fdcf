import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MARK_STATUSES} from '../../domain/userData';
import {useTheme} from '../../providers/ThemeProvider';
import {getReadableColor} from '../../styles/colorMath';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import type {MarkTarget} from './markTarget';
import {STATUS_ICONS} from './statusIcons';
import {useMarkActions} from './useMarkActions';
import {useMark} from './useMarks';

interface StatusButtonsProps {
  target: MarkTarget;
}

/** Been, Want, Lived and Clear for `target`. */
export function StatusButtons({target}: StatusButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const mark = useMark(target.kind, target.refId);
  const {setStatus, toggleStatus} = useMarkActions();

  return (
    <View style={styles.row}>
      {MARK_STATUSES.map(status => {
        const isSelected = mark?.status === status;
        const selectedColor = isSelected
          ? getReadableColor(colors[status])
          : undefined;
        return (
          <Touchable
            key={status}
            aria-label={t(`status.${status}`)}
            aria-selected={isSelected}
            onPress={() => toggleStatus(target, status)}
            style={[
              styles.button,
              isSelected && {backgroundColor: colors[status]},
            ]}>
            <Icon
              name={STATUS_ICONS[status]}
              color={status}
              colorValue={selectedColor}
            />
            <AppText
              variant="captionStrong"
              isCentered
              style={{color: selectedColor ?? colors.text}}>
              {t(`status.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('marks.clear')}
        disabled={!mark}
        onPress={() => setStatus(target, null)}
        style={styles.button}>
        <Icon name="close" color="textMuted" />
        <AppText variant="captionStrong" color="textMuted" isCentered>
          {t('marks.clear')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
