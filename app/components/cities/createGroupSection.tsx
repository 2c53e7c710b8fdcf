import type {CardRow, CardSection} from '../../ui/CardList';
import {CityRow} from '../places/CityRow';
import type {PlaceActions} from '../places/usePlaceActions';
import {CityGroupHeader} from './CityGroupHeader';
import {MarkCountryRow} from './MarkCountryRow';
import type {CityGroup} from './useCityGroups';

interface GroupSectionOptions {
  isExpanded: boolean;
  onToggle: () => void;
  actions: PlaceActions;
}

/** Returns the card of one country in the Cities tab. */
export function createGroupSection(
  {iso2, cities, offersCountryMark}: CityGroup,
  {isExpanded, onToggle, actions}: GroupSectionOptions,
): CardSection {
  const headerRow: CardRow = {
    key: 'header',
    type: 'country',
    render: () => (
      <CityGroupHeader
        iso2={iso2}
        cityCount={cities.length}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
    ),
  };
  if (!isExpanded) {
    return {key: iso2, rows: [headerRow]};
  }

  const rows: CardRow[] = [
    headerRow,
    ...cities.map(city => ({
      key: String(city.id),
      type: 'city',
      render: () => <CityRow city={city} actions={actions} hasChevron />,
    })),
  ];
  if (offersCountryMark) {
    rows.push({
      key: 'markCountry',
      type: 'markCountry',
      render: () => <MarkCountryRow iso2={iso2} cities={cities} />,
    });
  }
  return {key: iso2, rows};
}
