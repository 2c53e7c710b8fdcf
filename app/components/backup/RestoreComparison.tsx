import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isRightToLeft} from '../../domain/locales';
import {useFormatters} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import type {RestoreProposal} from '../../services/backup/restoreArchive';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {COUNT_NAMES, countUserTables} from './countUserTables';

/** Three columns do not fit a narrow phone at a larger scale. */
const MAX_FONT_SCALE = 1.3;

interface RestoreComparisonProps {
  proposal: RestoreProposal;
}

/** The counts on this phone beside those in the backup. A count that would fall is flagged. */
export function RestoreComparison({
  proposal: {currentTables, snapshot},
}: RestoreComparisonProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {device} = useServices();
  const styles = useStyles();
  const currentCounts = countUserTables(currentTables);
  const restoredCounts = countUserTables(snapshot);

  return (
    <View style={styles.container}>
      <View style={styles.table}>
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          <View style={styles.labelCell} />
          {(['phone', 'backup'] as const).map(side => (
            <View key={side} style={styles.valueCell}>
              <AppText
                variant="captionStrong"
                color="textMuted"
                isCentered
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.headerText}>
                {t(`backup.comparison.${side}`)}
              </AppText>
            </View>
          ))}
        </View>
        {COUNT_NAMES.map(name => {
          const label = t(`backup.comparison.${name}`);
          const current = currentCounts[name];
          const restored = restoredCounts[name];
          return (
            <View
              key={name}
              accessible
              aria-label={t('backup.comparison.rowLabel', {
                label,
                current,
                restored,
              })}
              style={[styles.row, styles.countRow]}>
              <AppText
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.labelCell}>
                {label}
              </AppText>
              <View style={styles.valueCell}>
                <AppText
                  color="textMuted"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {formatNumber(current)}
                </AppText>
              </View>
              <View style={styles.valueCell}>
                <AppText
                  variant="bodyStrong"
                  color={restored < current ? 'danger' : 'text'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {formatNumber(restored)}
                </AppText>
                {restored < current && (
                  <View style={styles.decreaseIcon}>
                    <Icon name="arrow-down" size={14} color="danger" />
                  </View>
                )}
              </View>
            </View>
          );
        })}
      </View>
      {isRightToLeft(snapshot.settings.locale) !== device.isRightToLeft() && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('backup.comparison.restartNotice')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {gap: SPACING.md, marginBottom: SPACING.md},
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  headerRow: {backgroundColor: colors.surfaceMuted},
  headerText: {flexShrink: 1},
  countRow: {borderTopWidth: 1, borderTopColor: colors.border},
  labelCell: {flex: 6},
  valueCell: {
    flex: 5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The negative margin cancels the icon's width, so the column's figures stay aligned.
  decreaseIcon: {width: 16, marginEnd: -16, alignItems: 'flex-end'},
}));
