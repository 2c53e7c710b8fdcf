import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../styles/tokens';
import {Button} from './Button';
import {ListSheet} from './ListSheet';
import {SearchField} from './SearchField';

interface PickerSheetProps {
  title: string;
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for choosing several items: a Done button and a search field above a `PickerList`. */
export function PickerSheet({
  title,
  searchLabel,
  query,
  onChangeQuery,
  onClose,
  children,
}: PickerSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListSheet
      title={title}
      trailing={
        <Button
          label={t('common.done')}
          variant="text"
          style={styles.done}
          onPress={onClose}
        />
      }
      onClose={onClose}>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
      {children}
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  done: {minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm},
  search: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
});
