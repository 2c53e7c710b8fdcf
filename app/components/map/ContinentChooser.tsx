import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {GeographicBounds} from '../../domain/geometry/projection';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SPACING} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {useMarks} from '../marks/useMarks';
import {CHECKLIST_GROUPS, type ChecklistGroup} from './checklistItems';
import {StaticMap} from './StaticMap';

const GROUP_BOUNDS: Record<ChecklistGroup, GeographicBounds> = {
  AF: {west: -20, south: -36, east: 55, north: 38},
  AS: {west: 26, south: -11, east: 147, north: 55},
  EU: {west: -24, south: 35, east: 45, north: 68},
  NA: {west: -135, south: 6, east: -52, north: 60},
  SA: {west: -82, south: -55, east: -34, north: 14},
  OC: {west: 112, south: -48, east: -155, north: 12},
  antarctic: {west: -80, south: -76, east: 85, north: -44},
};

interface ContinentChooserProps {
  group: ChecklistGroup;
  onChange: (group: ChecklistGroup) => void;
}

/** The continent chips over a map of the chosen one. */
export function ContinentChooser({
  group,
  onChange,
}: ContinentChooserProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const marks = useMarks('country');
  return (
    <>
      <View style={styles.chips}>
        {CHECKLIST_GROUPS.map(option => (
          <Chip
            key={option}
            label={t(
              option === 'antarctic'
                ? 'places.antarctic'
                : `continents.${option}`,
            )}
            isSelected={option === group}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      <Card style={styles.map}>
        <StaticMap
          frame={{kind: 'bounds', bounds: GROUP_BOUNDS[group]}}
          countryStatuses={marks}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  map: {
    height: 168,
    marginTop: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
