import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MarkStatus} from '../../domain/userData';
import {useTheme} from '../../providers/ThemeProvider';
import {getReadableColor} from '../../styles/colorMath';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SPACING} from '../../styles/tokens';
import {Flag} from '../../ui/Flag';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {ListRow} from '../../ui/ListRow';
import type {MarkTarget} from '../marks/markTarget';
import {STATUS_ICONS} from '../marks/statusIcons';
import {useMark} from '../marks/useMarks';

interface ChecklistRowProps {
  target: MarkTarget;
  /** The status that a press sets or clears. */
  activeStatus: MarkStatus;
  onToggle: (target: MarkTarget, status: MarkStatus) => void;
  onOpen: (iso2: string) => void;
}

export const ChecklistRow = memo(function ChecklistRowView({
  target,
  activeStatus,
  onToggle,
  onOpen,
}: ChecklistRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const status = useMark('country', target.refId)?.status;

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-label={[target.name, t(`status.${status ?? 'none'}`)].join(
          t('common.listSeparator'),
        )}
        aria-checked={status === activeStatus}
        title={target.name}
        leading={<Flag iso2={target.refId} />}
        trailing={
          <View
            style={[
              styles.indicator,
              status ? {backgroundColor: colors[status]} : styles.unmarked,
            ]}>
            {status && (
              <Icon
                name={STATUS_ICONS[status]}
                size={16}
                colorValue={getReadableColor(colors[status])}
              />
            )}
          </View>
        }
        onPress={() => onToggle(target, activeStatus)}
        style={styles.checkbox}
      />
      <IconButton
        icon="chevron-right"
        color="textMuted"
        label={t('marks.aboutCountry', {country: target.name})}
        onPress={() => onOpen(target.refId)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  checkbox: {flex: 1, minHeight: 52, paddingEnd: SPACING.xs},
  indicator: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  unmarked: {borderWidth: 1.5, borderColor: colors.textMuted},
}));
