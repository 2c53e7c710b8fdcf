import {
  Align,
  Direction,
  Errata,
  loadYoga,
  Unit,
  type Node,
} from 'yoga-layout/load';

import {applyStyle} from './applyStyle';

const TOLERANCE_POINTS = 3;
const MAX_LABEL_LENGTH = 40;

/** Text, inputs and SVG shrink by default in CSS but not on a phone. Any class overrides this rule. */
const NATIVE_DEFAULTS_CSS = '* {flex-shrink: 0}';
const NO_TRANSFORMS_CSS = '* {transform: none !important}';

/** react-native-web sets `dir` on every outermost `Text`, and the preview on its root view. */
const TEXT_SELECTOR = ':not(#root) > [dir]';
/** Elements that are sized by their content. */
const MEASURED_SELECTOR = `${TEXT_SELECTOR}, input, textarea, canvas`;
/** A `Modal` is mounted beside the app. */
const ROOT_SELECTOR = '#root, [aria-modal]:not(#root *, [aria-modal] *)';
/** Elements whose children are not React Native views. */
const LEAF_SELECTOR = `${MEASURED_SELECTOR}, svg, [data-expoimage]`;

interface Size {
  width: number;
  height: number;
}

interface Frame extends Size {
  left: number;
  top: number;
}

interface View {
  element: Element;
  node: Node;
  children: View[];
}

function runWithCss<Result>(css: string, run: () => Result): Result {
  const style = document.createElement('style');
  style.textContent = css;
  document.head.append(style);
  const result = run();
  style.remove();
  return result;
}

function getChildElements(element: Element): Element[] {
  if (element.matches(LEAF_SELECTOR)) {
    return [];
  }
  return [...element.children].flatMap(child => {
    if (getComputedStyle(child).display === 'contents') {
      return getChildElements(child);
    }
    return child.checkVisibility() ? [child] : [];
  });
}

/** Measures the content box of a copy of `element`. As on a phone, wrapped text takes all of `maxWidth`, which is `NaN` if unbounded. */
function measureContent(element: Element, maxWidth: number): Size {
  const copy = element.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, {
    position: 'fixed',
    inset: 'auto',
    boxSizing: 'content-box',
    width: 'max-content',
    minWidth: '0',
    // Chromium rounds lengths down, which would wrap a text at its own width.
    maxWidth: Number.isNaN(maxWidth) ? 'none' : `${maxWidth + 0.01}px`,
    height: 'auto',
    minHeight: '0',
    maxHeight: 'none',
  });
  element.after(copy);
  const {width, height} = getComputedStyle(copy);
  copy.remove();
  return {width: parseFloat(width), height: parseFloat(height)};
}

function createView(element: Element, createNode: () => Node): View {
  const node = createNode();
  applyStyle(node, element);
  if (element.matches(MEASURED_SELECTOR)) {
    node.setMeasureFunc(maxWidth => measureContent(element, maxWidth));
  }
  const children = getChildElements(element).map(child =>
    createView(child, createNode),
  );
  children.forEach((child, index) => node.insertChild(child.node, index));
  return {element, node, children};
}

function getChromiumFrame(element: Element, parent: Element): Frame {
  const {left, top, width, height} = element.getBoundingClientRect();
  const origin = parent.getBoundingClientRect();
  return {
    left: left - origin.left + parent.scrollLeft,
    top: top - origin.top + parent.scrollTop,
    width,
    height,
  };
}

function formatFrame({left, top, width, height}: Frame): string {
  const {round} = Math;
  return `${round(width)} × ${round(height)} at ${round(left)}, ${round(top)}`;
}

/** Describes each differing descendant of `parent`, indented under its differing ancestors. */
function findDifferences(parent: View, depth = 0): string[] {
  // The JavaScript binding of Yoga cannot receive the baseline of a text.
  const keys: (keyof Frame)[] =
    parent.node.getAlignItems() === Align.Baseline
      ? ['left', 'width', 'height']
      : ['left', 'top', 'width', 'height'];

  return parent.children.flatMap(view => {
    // Yoga grows a view from its `minWidth` and CSS from its content, so only Yoga makes such siblings equal.
    if (view.node.getMinWidth().unit === Unit.Percent) {
      return [];
    }
    const chromiumFrame = getChromiumFrame(view.element, parent.element);
    const yogaFrame = view.node.getComputedLayout();
    const isEqual = keys.every(
      key => Math.abs(chromiumFrame[key] - yogaFrame[key]) <= TOLERANCE_POINTS,
    );
    if (isEqual) {
      return findDifferences(view, depth);
    }
    const label = view.element.textContent?.slice(0, MAX_LABEL_LENGTH);
    return [
      `${' '.repeat(depth)}${view.element.localName} "${label}" is ${formatFrame(chromiumFrame)} in Chromium but ${formatFrame(yogaFrame)} in Yoga`,
      ...findDifferences(view, depth + 1),
    ];
  });
}

/** Runs in the page. Rebuilds the DOM as a Yoga tree, configured as in React Native, and compares the frames. */
export async function compareLayouts(): Promise<string[]> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  const direction = document.dir === 'rtl' ? Direction.RTL : Direction.LTR;

  return [...document.querySelectorAll(ROOT_SELECTOR)].flatMap(element => {
    const root = runWithCss(NATIVE_DEFAULTS_CSS, () =>
      createView(element, () => yoga.Node.create(config)),
    );
    root.node.calculateLayout(innerWidth, innerHeight, direction);
    return runWithCss(NO_TRANSFORMS_CSS, () => findDifferences(root));
  });
}
