import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {MIN_TOUCH_SIZE, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import type {Credit} from './credits';

interface CreditRowProps {
  credit: Credit;
}

/** Two links: one to the source and one to its licence. */
export function CreditRow({credit}: CreditRowProps): ReactElement {
  const {t} = useTranslation();
  const isStacked = useIsTextLarge();
  const {source, sourceUrl, licenceUrl, isModified} = credit;
  const subject = t(`settings.about.subjects.${credit.subject}`);
  const licence = credit.licence ?? t('settings.about.publicDomain');

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showSnackbar(t('settings.about.linkFailed')),
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        onPress={() => openLink(sourceUrl)}
        style={[styles.source, isStacked && styles.stackedSource]}>
        <AppText variant="bodyStrong">{source}</AppText>
        <AppText variant="caption" color="textMuted">
          {isModified ? t('settings.about.modified', {subject}) : subject}
        </AppText>
      </Touchable>
      <Touchable
        role="link"
        aria-label={t('settings.about.licence', {source, licence})}
        onPress={() => openLink(licenceUrl)}
        style={styles.licence}>
        <AppText variant="captionStrong" color="accentText">
          {licence}
        </AppText>
        <Icon name="open-in-new" size={14} color="accentText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  source: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexBasis: 130,
    justifyContent: 'center',
  },
  stackedSource: {flexBasis: '100%'},
  licence: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
