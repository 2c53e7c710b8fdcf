import {loadConfig, mergeConfig, type ConfigT} from '@expo/metro/metro-config';

import {PROJECT_ROOT} from './projectPaths';

/** Returns the phone's Metro configuration with `react-native` mapped to `react-native-web`. */
export async function loadMetroWebConfig(): Promise<ConfigT> {
  const phoneConfig = await loadConfig({cwd: PROJECT_ROOT});
  return mergeConfig(phoneConfig, {
    resolver: {
      platforms: [...phoneConfig.resolver.platforms, 'web'],
      // The icon package imports expo-font optionally, and the app does not use it.
      blockList: [phoneConfig.resolver.blockList ?? [], /\/expo-font\//].flat(),
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {
            ...context,
            preferNativePlatform: false,
            mainFields: ['browser', 'module', 'main'],
          },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
  });
}
