import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

type Length = number | `${number}%`;

const ALIGNMENTS: Record<string, Align> = {
  auto: Align.Auto,
  baseline: Align.Baseline,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  'flex-start': Align.FlexStart,
  stretch: Align.Stretch,
};

const FLEX_DIRECTIONS: Record<string, FlexDirection> = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};

const JUSTIFICATIONS: Record<string, Justify> = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-around': Justify.SpaceAround,
  'space-between': Justify.SpaceBetween,
  'space-evenly': Justify.SpaceEvenly,
};

const EDGES = {
  top: Edge.Top,
  right: Edge.Right,
  bottom: Edge.Bottom,
  left: Edge.Left,
};

/** Returns `undefined` for a keyword such as `auto` or `none`. */
function parseLength(value: string): Length | undefined {
  const length = parseFloat(value);
  if (Number.isNaN(length)) {
    return undefined;
  }
  return value.endsWith('%') ? `${length}%` : length;
}

/** Copies the layout styles of `element` to `node`. */
export function applyStyle(node: Node, element: Element): void {
  // Unlike `getComputedStyle`, the map keeps `auto` and percentages unresolved.
  const styleMap = element.computedStyleMap();
  const getValue = (name: string): string => String(styleMap.get(name));
  const getLength = (name: string): Length | undefined =>
    parseLength(getValue(name));

  if (getValue('display') === 'flex') {
    node.setFlexDirection(FLEX_DIRECTIONS[getValue('flex-direction')]);
    node.setFlexWrap(
      getValue('flex-wrap') === 'wrap' ? Wrap.Wrap : Wrap.NoWrap,
    );
    node.setAlignItems(ALIGNMENTS[getValue('align-items')] ?? Align.Stretch);
    node.setAlignContent(
      ALIGNMENTS[getValue('align-content')] ?? Align.FlexStart,
    );
    node.setJustifyContent(
      JUSTIFICATIONS[getValue('justify-content')] ?? Justify.FlexStart,
    );
    node.setGap(Gutter.Row, getLength('row-gap'));
    node.setGap(Gutter.Column, getLength('column-gap'));
  }

  node.setAlignSelf(ALIGNMENTS[getValue('align-self')] ?? Align.Auto);
  // CSS expands `flex: n` to `n 1 0%`.
  if (getValue('flex-basis') === '0%') {
    node.setFlex(Number(getValue('flex-grow')));
  } else {
    node.setFlexGrow(Number(getValue('flex-grow')));
    node.setFlexShrink(Number(getValue('flex-shrink')));
    node.setFlexBasis(getLength('flex-basis') ?? 'auto');
  }

  node.setWidth(getLength('width') ?? 'auto');
  node.setHeight(getLength('height') ?? 'auto');
  // react-native-web gives every view a minimum size of 0.
  node.setMinWidth(getLength('min-width') || undefined);
  node.setMinHeight(getLength('min-height') || undefined);
  node.setMaxWidth(getLength('max-width'));
  node.setMaxHeight(getLength('max-height'));
  if (getValue('aspect-ratio') !== 'auto') {
    const [width, height] = getValue('aspect-ratio').split('/').map(Number);
    node.setAspectRatio(width / height);
  }

  if (getValue('overflow').includes('auto')) {
    node.setOverflow(Overflow.Scroll);
  }
  if (['absolute', 'fixed'].includes(getValue('position'))) {
    node.setPositionType(PositionType.Absolute);
  }
  for (const [name, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, getLength(name));
    node.setMargin(edge, getLength(`margin-${name}`) ?? 'auto');
    node.setPadding(edge, getLength(`padding-${name}`));
    if (getValue(`border-${name}-style`) !== 'none') {
      node.setBorder(edge, parseFloat(getValue(`border-${name}-width`)));
    }
  }
}
