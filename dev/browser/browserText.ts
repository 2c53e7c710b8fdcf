import {Dimensions} from 'react-native';

const FONT_FAMILIES = [
  'Manrope-Medium',
  'Manrope-Bold',
  'Manrope-ExtraBold',
  'MaterialDesignIcons',
];

/** Declares the fonts in a style sheet, where html-to-image finds them, and waits until they load. */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = FONT_FAMILIES.map(
    family =>
      `@font-face {font-family: ${family}; font-weight: 100 900; src: url(/fonts/${family}.ttf)}`,
  ).join('\n');
  document.head.append(style);
  await Promise.all(
    FONT_FAMILIES.map(family => document.fonts.load(`16px ${family}`)),
  );
}

/**
 * Approximates the system text size under Chromium's mobile emulation. Icons keep
 * their size. react-native-web drops `maxFontSizeMultiplier`, so no text is capped.
 */
export function applyFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `
    body {text-size-adjust: ${fontScale * 100}%}
    svg, [style*="MaterialDesignIcons"] {text-size-adjust: 100%}`;
  document.head.append(style);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
}
