import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useSetting} from '../../hooks/useSettings';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../styles/tokens';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {SectionHeader} from '../../ui/SectionHeader';
import {SwitchRow} from '../../ui/SwitchRow';
import {ArchiveRows} from '../backup/ArchiveRows';
import {BackupSection} from '../backup/BackupSection';
import {ImportExportRows} from '../importExport/ImportExportRows';
import {LanguageRow} from './LanguageRow';
import {LanguageSheet} from './LanguageSheet';
import {ProSection} from './ProSection';
import {ThemeGrid} from './ThemeGrid';
import {useChangeSettings} from './useChangeSettings';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const showDisputed = useSetting('showDisputed');
  const changeSettings = useChangeSettings();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <SectionHeader title={t('settings.theme')} />
        <ThemeGrid />

        <SectionHeader title={t('settings.mapAndLanguage')} />
        <RowGroup>
          <SwitchRow
            icon="map-marker-question-outline"
            title={t('settings.disputed')}
            subtitle={t('settings.disputedHint')}
            isOn={showDisputed}
            onChange={isOn => changeSettings({showDisputed: isOn})}
          />
          <LanguageRow onPress={() => setIsLanguageSheetOpen(true)} />
        </RowGroup>

        <BackupSection />

        <SectionHeader title={t('settings.yourTravels')} />
        <View style={styles.groups}>
          <RowGroup>
            <ListRow
              icon="book-open-page-variant-outline"
              title={t('settings.exportPdf')}
              subtitle={t('settings.exportPdfHint')}
              hasChevron
              onPress={() => navigation.navigate('TravelBook')}
            />
            <ArchiveRows />
          </RowGroup>
          <ImportExportRows />
        </View>

        <ProSection />

        <RowGroup style={styles.about}>
          <ListRow
            testID="about-row"
            icon="information-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.about.rowHint')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
      {isLanguageSheetOpen && (
        <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: {gap: SPACING.md},
  about: {marginTop: SPACING.xl},
});
