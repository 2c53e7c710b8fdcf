import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {SPACING} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';

interface SearchFrameProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus: boolean;
  children: ReactNode;
}

/** A screen with a back button and a search field, whose content ends above the keyboard. */
export function SearchFrame({
  label,
  query,
  onChangeQuery,
  autoFocus,
  children,
}: SearchFrameProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <SearchField
          label={label}
          value={query}
          onChangeText={onChangeQuery}
          autoFocus={autoFocus}
          style={styles.fill}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  fill: {flex: 1},
});
