import {Image} from 'expo-image';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../providers/ServicesContext';
import {getPhotoPath} from '../../services/photos/photoFiles';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';

interface TripPhotoImageProps {
  localUri: string;
  /** Decodes every pixel, for zooming, and explains a missing file in words. */
  isFullSize?: boolean;
}

/** Fills its parent with a stored photo, or with a placeholder if the file cannot be loaded. */
export function TripPhotoImage({
  localUri,
  isFullSize = false,
}: TripPhotoImageProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fileSystem} = useServices();
  // A list recycles this component for other photos, so the state names the one that failed.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === localUri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('trips.photos.missing')}
        style={[styles.fill, styles.placeholder]}>
        <Icon name="image-off-outline" size={28} color="textMuted" />
        {isFullSize && (
          <AppText color="textMuted" isCentered>
            {t('trips.photos.missing')}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      testID="trip-photo"
      source={{uri: fileSystem.getFileUri(getPhotoPath(fileSystem, localUri))}}
      recyclingKey={localUri}
      cachePolicy="memory"
      contentFit="cover"
      allowDownscaling={!isFullSize}
      onError={() => setFailedUri(localUri)}
      style={[styles.fill, !isFullSize && styles.loading]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  loading: {backgroundColor: colors.surfaceMuted},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    backgroundColor: colors.surfaceMuted,
  },
}));
