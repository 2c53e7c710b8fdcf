import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LOCALES, type Locale} from '../../domain/locales';
import {useLocale} from '../../providers/LocaleProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Sheet} from '../../ui/Sheet';
import {Touchable} from '../../ui/Touchable';
import {LANGUAGE_NAMES} from './languageNames';
import {useChangeSettings} from './useChangeSettings';
import {useColumnWidth} from './useColumnWidth';

const MIN_OPTION_WIDTH = 140;

/** Code point order is the same in every language, and keeps each script together. */
const SORTED_LOCALES = [...LOCALES].sort((first, second) =>
  LANGUAGE_NAMES[first] < LANGUAGE_NAMES[second] ? -1 : 1,
);

interface LanguageSheetProps {
  onClose: () => void;
}

export function LanguageSheet({onClose}: LanguageSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const currentLocale = useLocale();
  const width = useColumnWidth(MIN_OPTION_WIDTH, 2);
  const changeSettings = useChangeSettings();

  function selectLocale(locale: Locale): void {
    onClose();
    changeSettings({locale});
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <View
        role="radiogroup"
        collapsable={false}
        aria-label={t('settings.language')}
        style={styles.grid}>
        {SORTED_LOCALES.map(locale => {
          const isSelected = locale === currentLocale;
          return (
            <View key={locale} style={[styles.cell, {width}]}>
              <Touchable
                role="radio"
                aria-label={LANGUAGE_NAMES[locale]}
                aria-checked={isSelected}
                accessibilityLanguage={locale}
                onPress={() => selectLocale(locale)}
                style={[styles.option, isSelected && styles.selectedOption]}>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'accentText' : 'text'}
                  style={styles.name}>
                  {LANGUAGE_NAMES[locale]}
                </AppText>
                {isSelected && (
                  <Icon name="check-circle" size={20} color="accentText" />
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {padding: SPACING.xs},
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: {backgroundColor: colors.accentSoft},
  name: {flex: 1},
}));
