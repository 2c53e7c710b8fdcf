import type {ReactElement} from 'react';

import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';

export function WishEditorScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="" />
    </Screen>
  );
}
