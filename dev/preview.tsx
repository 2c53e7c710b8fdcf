import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';

import App from '../App';
import {applyFontScale, loadFonts} from './browser/browserText';
import type {BrowserServices} from './browser/createBrowserServices';
import {launchServices} from './browser/launchOptions';

declare global {
  interface Window {
    /** Used by the switches panel and the flows. */
    preview: {services: BrowserServices};
  }
}

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([launchServices(), loadFonts()]);
  window.preview = {services};
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) {
    applyFontScale(Number(fontScale));
  }
  document.dir = services.device.isRightToLeft() ? 'rtl' : 'ltr';

  // react-native-web resolves start and end styles from the nearest `dir` prop.
  const directionProps = {dir: document.dir};
  performance.mark('render-start');
  createRoot(document.getElementById('root') as HTMLElement).render(
    <View {...directionProps} style={styles.root}>
      <App services={services} />
    </View>,
  );
}

const styles = StyleSheet.create({root: {flex: 1}});

void startPreview();
