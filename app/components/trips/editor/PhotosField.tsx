import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {
  FREE_PHOTO_LIMIT,
  getRemainingPhotoCount,
  type StoredPhoto,
} from '../../../domain/trips';
import {useSetting} from '../../../hooks/useSettings';
import {SPACING} from '../../../styles/tokens';
import {AnnouncedText} from '../../../ui/AnnouncedText';
import {AppText} from '../../../ui/AppText';
import {FieldError} from '../../../ui/FieldError';
import {FieldLabel} from '../../../ui/FieldLabel';
import {ProgressBar} from '../../../ui/ProgressBar';
import {AddPhotosButton} from './AddPhotosButton';
import {PhotoThumbnail} from './PhotoThumbnail';
import type {PhotoPickerState} from './usePhotoPicker';
import type {UpdateDraft} from './useTripDraft';

interface PhotosFieldProps {
  photos: readonly StoredPhoto[];
  picker: PhotoPickerState;
  updateDraft: UpdateDraft;
}

export function PhotosField({
  photos,
  picker,
  updateDraft,
}: PhotosFieldProps): ReactElement {
  const {t} = useTranslation();
  const isPro = useSetting('isPro');
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList<StoredPhoto>>(null);
  const {progress} = picker;
  const photoCount = photos.length;
  const previousCountRef = useRef(photoCount);
  const hasLimit = !isPro && photoCount <= FREE_PHOTO_LIMIT;

  function removePhoto(photo: StoredPhoto): void {
    updateDraft(draft => ({
      photos: draft.photos.filter(other => other !== photo),
    }));
  }

  function setCoverPhoto(photo: StoredPhoto): void {
    updateDraft(draft => ({
      photos: [photo, ...draft.photos.filter(other => other !== photo)],
    }));
    listRef.current?.scrollToOffset({offset: 0, animated: isAnimated});
  }

  function revealAddedPhoto(contentWidth: number): void {
    if (photoCount > previousCountRef.current) {
      listRef.current?.scrollToOffset({
        offset: contentWidth,
        animated: isAnimated,
      });
    }
    previousCountRef.current = photoCount;
  }

  return (
    <View>
      <FieldLabel
        label={t('trips.photos.title')}
        detail={
          hasLimit
            ? t('trips.photos.freeCount', {photoCount, limit: FREE_PHOTO_LIMIT})
            : t('trips.photoCount', {count: photoCount})
        }
      />
      <View style={styles.rows}>
        {progress ? (
          <View style={styles.progress}>
            <AnnouncedText variant="captionStrong">
              {t('trips.photos.progress', {
                position: progress.position,
                total: progress.total,
              })}
            </AnnouncedText>
            <ProgressBar fraction={progress.position / progress.total} />
          </View>
        ) : (
          <AddPhotosButton
            isBusy={picker.isBusy}
            requiresPro={getRemainingPhotoCount(photoCount, isPro) === 0}
            onPress={picker.addPhotos}
          />
        )}
        {photoCount > 0 && (
          <FlatList
            ref={listRef}
            horizontal
            data={photos}
            keyExtractor={photo => photo.id}
            initialNumToRender={5}
            windowSize={5}
            onContentSizeChange={revealAddedPhoto}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.listContent}
            renderItem={({item, index}) => (
              <PhotoThumbnail
                localUri={item.localUri}
                index={index}
                onSetCover={() => setCoverPhoto(item)}
                onRemove={() => removePhoto(item)}
              />
            )}
          />
        )}
        {photoCount > 1 && (
          <AppText variant="caption" color="textMuted">
            {t('trips.photos.coverHint')}
          </AppText>
        )}
      </View>
      {picker.problem !== null && <FieldError message={picker.problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: SPACING.sm},
  list: {marginHorizontal: -SPACING.lg},
  listContent: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  progress: {minHeight: 56, justifyContent: 'center', gap: SPACING.sm},
});
