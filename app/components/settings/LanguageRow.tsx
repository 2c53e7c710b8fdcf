import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../providers/LocaleProvider';
import {ListRow} from '../../ui/ListRow';
import {LANGUAGE_NAMES} from './languageNames';

interface LanguageRowProps {
  onPress: () => void;
}

export function LanguageRow({onPress}: LanguageRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      testID="language-row"
      icon="translate"
      title={t('settings.language')}
      subtitle={LANGUAGE_NAMES[useLocale()]}
      hasChevron
      onPress={onPress}
    />
  );
}
