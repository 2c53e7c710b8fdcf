import type {ForwardRefRenderFunction} from 'react';
import {Dimensions, Text, TextInput, type TextProps} from 'react-native';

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

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so this wraps its `forwardRef` component to apply them. */
function capFontScale(component: unknown, fontScale: number): void {
  const forwardRef = component as {
    render: ForwardRefRenderFunction<unknown, TextProps>;
  };
  const {render} = forwardRef;
  forwardRef.render = (props, ref) => {
    const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
    const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
    const cap: object | undefined = maxScale
      ? {textSizeAdjust: `${Math.min(fontScale, maxScale) * 100}%`}
      : undefined;
    return render({...props, style: [style, cap]}, ref);
  };
}

/** Approximates the system text size under Chromium's mobile emulation. Icons keep their size. */
export function applyFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `
    body {text-size-adjust: ${fontScale * 100}%}
    svg, [style*="MaterialDesignIcons"] {text-size-adjust: 100%}`;
  document.head.append(style);
  capFontScale(Text, fontScale);
  capFontScale(TextInput, fontScale);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
}
