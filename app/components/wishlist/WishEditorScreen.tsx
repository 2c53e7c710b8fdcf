import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {WishItem} from '../../domain/userData';
import {
  getWishErrors,
  MAX_WISH_NOTE_LENGTH,
  MAX_WISH_TITLE_LENGTH,
  parseWishInput,
  type WishInput,
} from '../../domain/wishes';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../providers/ServicesContext';
import {SPACING} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {TextField} from '../../ui/TextField';
import {CountriesField} from '../countryPicker/CountriesField';
import {useWishActions} from './useWishActions';
import {useWishItems} from './useWishItems';

function createBlankItem(id: string): WishItem {
  return {
    id,
    title: '',
    note: null,
    countryIso2s: [],
    done: false,
    doneAt: null,
    createdAt: new Date().toISOString(),
  };
}

function toInput({title, note, countryIso2s}: WishItem): WishInput {
  return {title, note: note ?? '', countryIso2s};
}

/** An existing item is opened from a list of `useWishItems`, so it is already loaded. */
export function WishEditorScreen({
  route,
  navigation,
}: ScreenProps<'WishEditor'>): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const {saveItem, deleteItem} = useWishActions();
  const wishId = route.params?.wishId;
  const storedItem = useWishItems().data?.find(item => item.id === wishId);
  const [initialItem] = useState(
    () => storedItem ?? createBlankItem(device.createUuid()),
  );
  const [input, setInput] = useState(() => toInput(initialItem));
  // An Undo can change `done` while the editor is open.
  const currentItem = storedItem ?? initialItem;
  const isWritingRef = useRef(false);

  const hasChanges =
    JSON.stringify(input) !== JSON.stringify(toInput(initialItem));
  const disableGuard = useUnsavedChangesGuard(hasChanges);
  const errors = getWishErrors(input);

  async function writeAndLeave(write: () => Promise<boolean>): Promise<void> {
    if (isWritingRef.current) {
      return;
    }
    isWritingRef.current = true;
    if (await write()) {
      disableGuard();
      navigation.goBack();
    } else {
      isWritingRef.current = false;
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(
          wishId ? 'wishlist.editor.editTitle' : 'wishlist.editor.newTitle',
        )}
        trailing={
          wishId && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('wishlist.editor.delete')}
              onPress={() => writeAndLeave(() => deleteItem(currentItem))}
            />
          )
        }
      />
      <ScreenScrollView contentStyle={styles.form}>
        <TextField
          label={t('wishlist.editor.titleLabel')}
          placeholder={t('wishlist.editor.titlePlaceholder')}
          value={input.title}
          onChangeText={title => setInput({...input, title})}
          lengthLimit={MAX_WISH_TITLE_LENGTH}
          error={
            hasChanges && errors.title
              ? t(`wishlist.editor.${errors.title}`, {
                  limit: MAX_WISH_TITLE_LENGTH,
                })
              : undefined
          }
          autoFocus={!wishId}
          returnKeyType="done"
        />
        <CountriesField
          iso2s={input.countryIso2s}
          onChange={countryIso2s => setInput({...input, countryIso2s})}
        />
        <TextField
          multiline
          label={t('wishlist.editor.noteLabel')}
          placeholder={t('wishlist.editor.notePlaceholder')}
          value={input.note}
          onChangeText={note => setInput({...input, note})}
          lengthLimit={MAX_WISH_NOTE_LENGTH}
          error={
            errors.note &&
            t(`wishlist.editor.${errors.note}`, {limit: MAX_WISH_NOTE_LENGTH})
          }
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isDisabled={Boolean(errors.title ?? errors.note)}
          onPress={() =>
            writeAndLeave(() =>
              saveItem({...currentItem, ...parseWishInput(input)}),
            )
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {gap: 20, paddingTop: SPACING.sm},
});
