import type {ReactElement} from 'react';

import {TopBar} from '../../navigation/TopBar';
import {Screen} from '../../ui/Screen';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
