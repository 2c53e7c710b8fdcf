import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../providers/ServicesContext';
import {useTheme} from '../../providers/ThemeProvider';
import {SPACING} from '../../styles/tokens';
import {AnnouncedText} from '../../ui/AnnouncedText';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {useRequirePro} from '../paywall/useRequirePro';
import type {ExportedBook} from './exportBook';
import {useShareBook} from './useShareBook';

interface PreviewStepProps {
  book: ExportedBook;
  onRecreate: () => void;
  onChangeContents: () => void;
}

export function PreviewStep({
  book,
  onRecreate,
  onChangeContents,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {PdfViewer} = useServices();
  const requirePro = useRequirePro();
  const shareBook = useShareBook(book.path);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const status = t('travelBook.ready', {count: book.pageCount});
  useAnnouncement(status);

  return (
    <>
      <View style={styles.statusRow}>
        <AppText variant="bodyStrong" style={styles.status}>
          {status}
        </AppText>
        <Button
          variant="text"
          label={t('common.edit')}
          onPress={onChangeContents}
          style={styles.editButton}
        />
      </View>
      {book.missingPhotoCount > 0 && (
        <AnnouncedText
          role="alert"
          variant="caption"
          color="danger"
          style={styles.notice}>
          {t('trips.photos.unreadable', {count: book.missingPhotoCount})}
        </AnnouncedText>
      )}
      {hasViewerFailed ? (
        <EmptyState
          icon="file-eye-outline"
          title={t('travelBook.errors.preview.title')}
          message={t('travelBook.errors.preview.message')}
        />
      ) : (
        <View style={[styles.viewer, {backgroundColor: colors.border}]}>
          <PdfViewer
            path={book.path}
            backgroundColor={colors.border}
            onError={() => setHasViewerFailed(true)}
          />
        </View>
      )}
      <ScreenFooter>
        <Button
          icon="share-variant"
          label={t('travelBook.share')}
          onPress={shareBook}
        />
        {book.hasWatermark && (
          <Button
            variant="text"
            label={t('travelBook.removeWatermark')}
            onPress={() => requirePro(onRecreate)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
  },
  status: {flex: 1, paddingVertical: SPACING.xs},
  editButton: {paddingHorizontal: SPACING.lg},
  notice: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  viewer: {flex: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.md},
});
