import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Keyboard,
  ScrollView,
  useWindowDimensions,
  type NativeScrollEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../styles/tokens';
import {
  flattenSection,
  SNACKBAR_CLEARANCE,
  type CardRow,
  type CardSection,
} from '../../ui/CardList';

/** No header or row is shorter, in points. */
const MIN_ITEM_HEIGHT = 50;

/** Scrolling adds items in batches of this size, at least one batch ahead of the viewport. */
const BATCH_SIZE = 12;

const SCROLL_EVENT_INTERVAL_MS = 50;

interface ResultScrollViewProps {
  /** A change scrolls to the top. */
  query: string;
  sections: readonly CardSection[];
  /** Drawn above the sections. */
  header?: ReactElement;
}

const Item = memo(({item}: {item: CardRow}): ReactElement => item.render());

/** Keys each item by its index among the items of its type, so new results update the mounted views. */
function keyByTypeIndex(items: readonly CardRow[]): CardRow[] {
  const countsByType = new Map<string, number>();
  return items.map(item => {
    const index = countsByType.get(item.type) ?? 0;
    countsByType.set(item.type, index + 1);
    return {...item, key: `${item.type}/${index}`};
  });
}

function countItemsIn(height: number): number {
  return Math.ceil(height / MIN_ITEM_HEIGHT);
}

/**
 * Renders one viewport of cards, and more as the user scrolls. Each keystroke replaces every item,
 * and `CardList` would measure and remount them over several passes.
 */
export function ResultScrollView({
  query,
  sections,
  header,
}: ResultScrollViewProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportCount, setViewportCount] = useState(
    countItemsIn(windowHeight),
  );
  const [added, setAdded] = useState({query, count: 0});
  const addedCount = added.query === query ? added.count : 0;
  const items = useMemo(
    () => keyByTypeIndex(sections.flatMap(flattenSection)),
    [sections],
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [query]);

  function handleScroll({contentOffset: {y}}: NativeScrollEvent): void {
    const count = (Math.ceil(countItemsIn(y) / BATCH_SIZE) + 1) * BATCH_SIZE;
    if (y > 0 && count > addedCount) {
      setAdded({query, count});
    }
  }

  const bottomPadding = bottom + SNACKBAR_CLEARANCE;
  return (
    <ScrollView
      ref={scrollRef}
      testID="search-results"
      onLayout={event =>
        setViewportCount(countItemsIn(event.nativeEvent.layout.height))
      }
      onScroll={event => handleScroll(event.nativeEvent)}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        // Reserves room for the unrendered items, so a fling does not stop at the last rendered one.
        minHeight: items.length * MIN_ITEM_HEIGHT + bottomPadding,
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomPadding,
      }}>
      {header}
      {items.slice(0, viewportCount + addedCount).map(item => (
        <Item key={item.key} item={item} />
      ))}
    </ScrollView>
  );
}
