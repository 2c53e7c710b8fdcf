import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {isVisited} from '../../domain/marks';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {mixColors} from '../../styles/colorMath';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Flag} from '../../ui/Flag';
import {HighlightedText} from '../../ui/HighlightedText';
import {IconButton} from '../../ui/IconButton';
import {Touchable} from '../../ui/Touchable';
import type {MarkTarget} from '../marks/markTarget';
import {StatusPill} from '../marks/StatusPill';
import {useMark} from '../marks/useMarks';
import {formatMatchName} from './describeCity';
import type {PlaceActions} from './usePlaceActions';

/** Below this window width, the text takes the room of the flag. */
const MIN_FLAG_WIDTH = 350;

interface PlaceRowProps {
  target: MarkTarget;
  /** The subtitle of the status chooser. */
  location: string;
  /** Defaults to `location`. */
  subtitle?: string | null;
  actions: PlaceActions;
  /** Makes the row a search result: it gains a flag, and `query` is highlighted. */
  query?: string;
  alternateName?: string | null;
  /** The label of the chevron. Without it the row has none. */
  detailLabel?: string;
  isSelected?: boolean;
}

/** A country, region or city with its status. A tap cycles it, and a long press opens the chooser. */
export function PlaceRow({
  target,
  location,
  subtitle = location,
  actions,
  query,
  alternateName = null,
  detailLabel,
  isSelected,
}: PlaceRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  // Each keystroke of a search re-renders every row, and these stay the same.
  const labels = useMemo(
    () => ({
      separator: t('common.listSeparator'),
      cycleHint: t('cities.cycleHint'),
      chooseStatus: t('marks.chooseStatus'),
    }),
    [t],
  );
  const {width} = useWindowDimensions();
  const mark = useMark(target.kind, target.refId);
  const status = mark?.status ?? null;
  const name = formatMatchName(target.name, alternateName);
  const year = isVisited(status) ? mark?.firstVisitedYear : null;
  const details = [subtitle, year].filter(Boolean).join(' · ');
  const isStacked = useIsTextLarge();

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={[name, details, t(`status.${status ?? 'none'}`)]
          .filter(Boolean)
          .join(labels.separator)}
        aria-selected={isSelected}
        accessibilityHint={labels.cycleHint}
        onPress={() => actions.cycleStatus(target)}
        longPressAction={{
          label: labels.chooseStatus,
          onLongPress: () => actions.openChooser(target, location),
        }}
        style={[styles.button, !detailLabel && styles.buttonAtEdge]}>
        {query !== undefined && width >= MIN_FLAG_WIDTH && (
          <Flag iso2={target.countryIso2} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {query ? <HighlightedText text={name} query={query} /> : name}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="textMuted">
              {details}
            </AppText>
          )}
          {isStacked && (
            <StatusPill status={status} style={styles.stackedPill} />
          )}
        </View>
        {!isStacked && <StatusPill status={status} style={styles.inlinePill} />}
      </Touchable>
      {detailLabel && (
        <IconButton
          icon="chevron-right"
          color="textMuted"
          label={detailLabel}
          onPress={() => actions.openDetail(target)}
          style={styles.chevron}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  selected: {
    backgroundColor: mixColors(colors.accentSoft, colors.surface, 0.55),
  },
  button: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  buttonAtEdge: {paddingEnd: SPACING.md},
  texts: {flex: 1},
  // One width for every status, so cycling does not rewrap the name.
  inlinePill: {
    minWidth: 80,
    justifyContent: 'center',
    marginStart: -SPACING.sm,
  },
  stackedPill: {alignSelf: 'flex-start', marginTop: SPACING.sm},
  chevron: {height: 'auto'},
}));
