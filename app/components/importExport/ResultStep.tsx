import {StackActions, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {QUERY_KEYS} from '../../providers/queryClient';
import {showSnackbar} from '../../providers/SnackbarProvider';
import type {ImportResult} from '../../services/importExport/applyImport';
import {undoImport} from '../../services/importExport/undoImport';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {IconTile} from '../../ui/IconTile';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {ImportSummary} from './ImportSummary';
import {useImportContext} from './useImportContext';

interface ResultStepProps {
  result: ImportResult;
  onUndone: () => void;
}

export function ResultStep({result, onUndone}: ResultStepProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const context = useImportContext();
  const queryClient = useQueryClient();
  const runSaveOperation = useSaveOperation();
  const [isUndoing, setIsUndoing] = useState(false);
  const title = t('importExport.result.title');
  const hasTrips = result.changes.trips.length > 0;

  useAnnouncement(title);

  function revertImport(): Promise<boolean> {
    return runSaveOperation(async () => {
      await undoImport(context, result);
      await queryClient.invalidateQueries({queryKey: QUERY_KEYS.userData});
      showSnackbar(t('importExport.result.undone'));
    });
  }

  async function handleUndo(): Promise<void> {
    setIsUndoing(true);
    if (await revertImport()) {
      onUndone();
    }
    setIsUndoing(false);
  }

  function showImportedData(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', {screen: hasTrips ? 'Trips' : 'Map'}),
    );
    showSnackbar(title, [{label: t('common.undo'), onPress: revertImport}]);
  }

  return (
    <>
      <ScreenScrollView contentStyle={styles.content}>
        <View style={styles.heading}>
          <IconTile icon="check-bold" size={72} />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          {result.unreadablePhotoCount > 0 && (
            <AppText color="textMuted" isCentered>
              {t('importExport.result.unreadablePhotos', {
                count: result.unreadablePhotoCount,
              })}
            </AppText>
          )}
        </View>
        <ImportSummary changes={result.changes} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t(
            hasTrips
              ? 'importExport.result.showTrips'
              : 'importExport.result.showMap',
          )}
          isDisabled={isUndoing}
          onPress={showImportedData}
        />
        <Button
          variant="text"
          label={t('importExport.result.undo')}
          isLoading={isUndoing}
          onPress={handleUndo}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xl},
  heading: {alignItems: 'center', gap: SPACING.md},
});
