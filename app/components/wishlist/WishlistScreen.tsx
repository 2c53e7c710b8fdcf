import type {ReactElement} from 'react';

import {TopBar} from '../../navigation/TopBar';
import {Screen} from '../../ui/Screen';

export function WishlistScreen(): ReactElement {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
