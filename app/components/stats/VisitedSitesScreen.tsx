import type {ReactElement} from 'react';

import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';

export function VisitedSitesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="" />
    </Screen>
  );
}
