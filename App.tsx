import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppEffects} from './app/components/startup/AppEffects';
import {RootNavigator} from './app/navigation/RootNavigator';
import {RootProviders} from './app/providers/RootProviders';
import type {Services} from './app/services/platform/Services';

interface AppProps {
  services: Services;
}

export default function App({services}: AppProps): ReactElement {
  return (
    <SafeAreaProvider>
      <RootProviders services={services}>
        <RootNavigator />
        <AppEffects />
      </RootProviders>
    </SafeAreaProvider>
  );
}
