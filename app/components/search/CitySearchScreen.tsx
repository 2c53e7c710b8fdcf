import type {ReactElement} from 'react';

import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';

export function CitySearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="" />
    </Screen>
  );
}
