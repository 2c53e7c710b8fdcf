import {memo, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

import {
  LABEL_LINE_HEIGHT_RATIO,
  type MapLabel,
} from '../../domain/geometry/labels';
import {useLocale} from '../../providers/LocaleProvider';
import {getFontStyle} from '../../styles/typography';

interface MapLabelTextProps {
  label: MapLabel;
  canvasWidth: number;
  color: string;
  /** Covers the hatching behind the text. */
  backgroundColor?: string;
}

/** Native text, because SVG text on Android neither shapes Arabic nor falls back to another font. */
export const MapLabelText = memo(function MapLabelTextView({
  label,
  canvasWidth,
  color,
  backgroundColor,
}: MapLabelTextProps): ReactElement {
  const locale = useLocale();
  const {x, y, lines, fontSize, placement} = label;
  const lineHeight = fontSize * LABEL_LINE_HEIGHT_RATIO;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.label,
        getFontStyle(placement === 'region' ? '500' : '700', locale),
        {
          color,
          backgroundColor,
          fontSize,
          lineHeight,
          // Unlike `left`, a translation is not mirrored in a right-to-left layout.
          transform: [
            {translateX: x - canvasWidth / 2},
            {translateY: y - (lines.length * lineHeight) / 2},
          ],
        },
      ]}>
      {lines.join('\n')}
    </Text>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    textAlign: 'center',
    paddingHorizontal: 2,
    borderRadius: 4,
  },
});
