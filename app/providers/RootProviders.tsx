import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {ErrorBoundary} from '../components/startup/ErrorBoundary';
import type {Services} from '../services/platform/Services';
import {ConfirmationProvider} from './ConfirmationProvider';
import {DatabaseProvider} from './DatabaseProvider';
import {MarksProvider} from './MarksProvider';
import {PreferencesProvider} from './PreferencesProvider';
import {createQueryClient} from './queryClient';
import {ServicesContext} from './ServicesContext';
import {SheetProvider} from './SheetProvider';
import {SnackbarProvider} from './SnackbarProvider';

interface RootProvidersProps {
  services: Services;
  children: ReactNode;
}

export function RootProviders({
  services,
  children,
}: RootProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <DatabaseProvider>
              <PreferencesProvider>
                <ErrorBoundary>
                  <MarksProvider>
                    <SnackbarProvider>
                      <ConfirmationProvider>
                        <SheetProvider>{children}</SheetProvider>
                      </ConfirmationProvider>
                    </SnackbarProvider>
                  </MarksProvider>
                </ErrorBoundary>
              </PreferencesProvider>
            </DatabaseProvider>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
