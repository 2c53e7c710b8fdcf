import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {SPACING} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';

export interface SearchContentProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

interface SearchFrameProps {
  label: string;
  autoFocus: boolean;
  renderContent: (props: SearchContentProps) => ReactElement;
}

/** A screen with a back button and a search field, whose content ends above the keyboard. */
export function SearchFrame({
  label,
  autoFocus,
  renderContent,
}: SearchFrameProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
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
          onChangeText={setQuery}
          autoFocus={autoFocus}
          style={styles.fill}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {renderContent({query, onChangeQuery: setQuery})}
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
