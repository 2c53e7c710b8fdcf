import type {MarkStatus} from '../../domain/userData';
import {mixColors} from '../../styles/colorMath';
import type {ThemeColors} from '../../styles/theme';

/** Stroke widths in points. */
export const STROKE_WIDTHS = {
  border: 0.6,
  regionBorder: 0.5,
  dividedCountryBorder: 1,
  dot: 0.8,
  hatch: 1.4,
  selection: 2.2,
} as const;

/** The colours of a shape with one status. */
export interface ShapePaint {
  fill: string;
  /** The fill of the unmarked regions of a country with this status. */
  tint: string;
  stroke: string;
  /** The stroke between the regions that have `tint`. */
  tintStroke: string;
  /** The border of a country whose regions are drawn. */
  dividedStroke: string;
  /** The colour of diagonal lines over `fill`. */
  hatch?: string;
  dotFill: string;
  dotStroke: string;
}

export type MapPalette = Record<MarkStatus | 'none', ShapePaint>;

const palettes = new WeakMap<ThemeColors, MapPalette>();

/** Returns the same object for the same `colors`, so that its paints can be compared by identity. */
export function getMapPalette(colors: ThemeColors): MapPalette {
  const palette = palettes.get(colors) ?? createMapPalette(colors);
  palettes.set(colors, palette);
  return palette;
}

function createMapPalette(colors: ThemeColors): MapPalette {
  const {land, landBorder} = colors;
  const createPaint = (color: string): ShapePaint => ({
    fill: color,
    tint: mixColors(color, land, 0.24),
    stroke: mixColors(color, land, 0.3),
    tintStroke: mixColors(color, land, 0.55),
    dividedStroke: mixColors(color, land, 0.8),
    dotFill: color,
    dotStroke: land,
  });
  return {
    none: {
      fill: land,
      tint: land,
      stroke: landBorder,
      tintStroke: mixColors(landBorder, land, 0.75),
      dividedStroke: mixColors(colors.textMuted, landBorder, 0.25),
      dotFill: land,
      dotStroke: mixColors(colors.textMuted, land, 0.7),
    },
    been: createPaint(colors.been),
    lived: createPaint(colors.lived),
    want: {
      ...createPaint(colors.want),
      fill: mixColors(colors.want, land, 0.22),
      tint: mixColors(colors.want, land, 0.1),
      stroke: mixColors(colors.want, land, 0.7),
      hatch: colors.want,
    },
  };
}
