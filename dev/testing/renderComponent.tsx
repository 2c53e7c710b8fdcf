import {render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RootProviders} from '../../app/providers/RootProviders';
import {createTestServices, type TestServices} from './createTestServices';

/** Renders `element` inside the app's providers, without a navigator. */
export async function renderComponent(
  element: ReactElement,
  services: TestServices = createTestServices(),
): Promise<void> {
  render(
    <RootProviders services={services}>
      <View testID="component-root">{element}</View>
    </RootProviders>,
  );
  await screen.findByTestId('component-root');
}
