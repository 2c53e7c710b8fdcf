import {useMemo, useRef, useState, type ReactElement} from 'react';

import type {City} from '../../domain/places';
import {useTabScrollToTop} from '../../hooks/useTabScrollToTop';
import {CardList, type CardListRef} from '../../ui/CardList';
import {ADD_BUTTON_CLEARANCE} from '../../ui/FloatingAddButton';
import {usePlaceActions} from '../places/usePlaceActions';
import {CitiesTitle} from './CitiesTitle';
import {createGroupSection} from './createGroupSection';
import {useCityGroups} from './useCityGroups';

interface CityGroupListProps {
  cities: readonly City[];
}

export function CityGroupList({cities}: CityGroupListProps): ReactElement {
  const listRef = useRef<CardListRef>(null);
  useTabScrollToTop(animated => listRef.current?.scrollToTop({animated}));
  const groups = useCityGroups(cities);
  const {actions, chooser} = usePlaceActions();
  const [collapsedIso2s, setCollapsedIso2s] = useState<readonly string[]>([]);

  // The same element lets React skip the list when only a status changed.
  const list = useMemo(() => {
    const sections = groups.map(group => {
      const isExpanded = !collapsedIso2s.includes(group.iso2);
      const onToggle = (): void =>
        setCollapsedIso2s(
          isExpanded
            ? [...collapsedIso2s, group.iso2]
            : collapsedIso2s.filter(iso2 => iso2 !== group.iso2),
        );
      return createGroupSection(group, {isExpanded, onToggle, actions});
    });
    const iso2s = groups.map(group => group.iso2);
    const isAnyExpanded = iso2s.some(iso2 => !collapsedIso2s.includes(iso2));

    return (
      <CardList
        ref={listRef}
        sections={sections}
        bottomPadding={ADD_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <CitiesTitle
            cities={cities}
            isAnyExpanded={isAnyExpanded}
            onToggleAll={() => setCollapsedIso2s(isAnyExpanded ? iso2s : [])}
          />
        }
      />
    );
  }, [actions, cities, collapsedIso2s, groups]);

  return (
    <>
      {list}
      {chooser}
    </>
  );
}
