import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchContent} from './SearchContent';
import {SearchFrame} from './SearchFrame';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SearchFrame
      label={t('topBar.search')}
      autoFocus
      renderContent={props => <SearchContent {...props} />}
    />
  );
}
