import {StackActions, useNavigation} from '@react-navigation/native';
import type {ParseKeys} from 'i18next';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  getTripErrors,
  MAX_TRIP_NAME_LENGTH,
  MAX_TRIP_NOTE_LENGTH,
  type TripErrorCode,
  type TripErrors,
} from '../../../domain/trips';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {IconButton} from '../../../ui/IconButton';
import {Screen} from '../../../ui/Screen';
import {ScreenFooter} from '../../../ui/ScreenFooter';
import {ScreenHeader} from '../../../ui/ScreenHeader';
import {ScreenScrollView} from '../../../ui/ScreenScrollView';
import {TextField} from '../../../ui/TextField';
import {useDeleteTrip} from '../useDeleteTrip';
import type {TripDetails} from '../useTripDetails';
import {DatesField} from './DatesField';
import {PhotosField} from './PhotosField';
import {PlacesFields} from './PlacesFields';
import {usePhotoPicker} from './usePhotoPicker';
import {useSaveTrip} from './useSaveTrip';
import {useTripDraft} from './useTripDraft';

/** The editor, and the detail screen from which it opens. */
const TRIP_SCREEN_COUNT = 2;

interface TripFormProps {
  /** Null for a new trip. */
  savedDetails: TripDetails | null;
}

/** Returns the translation key of the first reason why Save is disabled, or null if it is enabled. */
function getSaveBlocker(
  errors: TripErrors,
  isAddingPhotos: boolean,
): ParseKeys | null {
  if (errors.name) {
    return errors.name === 'nameRequired'
      ? 'trips.editor.blockedBy.missingName'
      : 'trips.editor.blockedBy.name';
  }
  if (errors.startDate || errors.endDate) {
    return 'trips.editor.blockedBy.dates';
  }
  if (errors.note) {
    return 'trips.editor.blockedBy.note';
  }
  return isAddingPhotos ? 'trips.editor.blockedBy.photos' : null;
}

export function TripForm({savedDetails}: TripFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {draft, isDirty, updateDraft} = useTripDraft(savedDetails);
  const [isNameEdited, setIsNameEdited] = useState(false);
  const photoPicker = usePhotoPicker(draft.photos.length, photo =>
    updateDraft(({photos}) => ({photos: [...photos, photo]})),
  );
  const disableGuard = useUnsavedChangesGuard(
    isDirty || photoPicker.progress !== null,
  );
  const savedPlaces = savedDetails?.trip ?? null;
  const {isSaving, saveDraft} = useSaveTrip(savedPlaces);
  const requestDelete = useDeleteTrip(() => {
    disableGuard();
    navigation.dispatch(StackActions.pop(TRIP_SCREEN_COUNT));
  });

  const errors = getTripErrors(draft);
  const saveBlocker = getSaveBlocker(errors, photoPicker.isBusy);
  const describeError = (errorCode?: TripErrorCode): string | undefined =>
    errorCode && t(`trips.errors.${errorCode}`);

  async function submitForm(): Promise<void> {
    if ((await saveDraft(draft)) && navigation.isFocused()) {
      disableGuard();
      navigation.dispatch(
        savedDetails
          ? StackActions.pop()
          : StackActions.replace('TripDetail', {tripId: draft.id}),
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(savedDetails ? 'trips.editTrip' : 'trips.newTrip')}
        trailing={
          savedDetails && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('trips.delete.action')}
              onPress={() => requestDelete(savedDetails.trip)}
            />
          )
        }
      />
      <ScreenScrollView contentStyle={styles.fields}>
        <TextField
          label={t('trips.editor.name')}
          placeholder={t('trips.editor.namePlaceholder')}
          value={draft.name}
          lengthLimit={MAX_TRIP_NAME_LENGTH}
          error={isNameEdited ? describeError(errors.name) : undefined}
          returnKeyType="done"
          onChangeText={name => {
            setIsNameEdited(true);
            updateDraft({name});
          }}
        />
        <DatesField
          dateRange={draft}
          isNewTrip={savedDetails === null}
          errors={{
            startDate: describeError(errors.startDate),
            endDate: describeError(errors.endDate),
          }}
          onChange={updateDraft}
        />
        <PlacesFields
          draft={draft}
          savedPlaces={savedPlaces}
          updateDraft={updateDraft}
        />
        <PhotosField
          photos={draft.photos}
          picker={photoPicker}
          updateDraft={updateDraft}
        />
        <TextField
          multiline
          label={t('trips.note')}
          placeholder={t('trips.editor.notePlaceholder')}
          value={draft.note}
          lengthLimit={MAX_TRIP_NOTE_LENGTH}
          error={describeError(errors.note)}
          onChangeText={note => updateDraft({note})}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {saveBlocker && (
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.4}>
            {t(saveBlocker)}
          </AppText>
        )}
        <Button
          label={t('trips.editor.save')}
          isDisabled={saveBlocker !== null}
          isLoading={isSaving}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 20, paddingTop: SPACING.sm},
});
