import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../providers/ThemeProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {IconTile} from '../../ui/IconTile';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {SectionHeader} from '../../ui/SectionHeader';
import {TextField} from '../../ui/TextField';

/** Each row opens the same picker: a file's content decides its format. */
const FILE_SOURCES = [
  {name: 'spreadsheet', icon: 'table'},
  {name: 'polarsteps', icon: 'map-marker-path'},
  {name: 'beans', icon: 'earth'},
] as const;

interface InputStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onPreview: () => void;
  isPickingFile: boolean;
  onChooseFile: () => void;
}

export function InputStep({
  text,
  onChangeText,
  onPreview,
  isPickingFile,
  onChooseFile,
}: InputStepProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {t('importExport.input.heading')}
          </AppText>
          <AppText color="textMuted">{t('importExport.input.message')}</AppText>
        </View>
        <TextField
          label={t('importExport.input.label')}
          placeholder={t('importExport.input.placeholder')}
          value={text}
          onChangeText={onChangeText}
          multiline
          autoCorrect={false}
          style={styles.input}
        />
        <SectionHeader
          title={t('importExport.input.fileHeading')}
          trailing={
            isPickingFile && (
              <ActivityIndicator
                accessibilityLabel={t('common.loading')}
                color={colors.accent}
              />
            )
          }
        />
        <RowGroup>
          {FILE_SOURCES.map(({name, icon}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`importExport.input.${name}`)}
              subtitle={t(`importExport.input.${name}Detail`)}
              hasChevron
              disabled={isPickingFile}
              onPress={() => onChooseFile()}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('importExport.input.preview')}
          isDisabled={text.trim() === ''}
          onPress={onPreview}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  input: {minHeight: 168},
});
