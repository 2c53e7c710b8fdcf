import type {Locale} from '../../domain/locales';
import {CONTINENTS, type Country} from '../../domain/places';
import {getCountries} from '../../services/reference/countries';
import {createCountryTarget, type MarkTarget} from '../marks/markTarget';

/** `antarctic` holds the territories that have no continent. */
export const CHECKLIST_GROUPS = [...CONTINENTS, 'antarctic'] as const;

export type ChecklistGroup = (typeof CHECKLIST_GROUPS)[number];

export type ChecklistSection = 'countries' | 'territories';

export type ChecklistItem =
  | {type: 'heading'; key: ChecklistSection; iso2s: readonly string[]}
  | {
      type: 'country';
      key: string;
      target: MarkTarget;
      isFirst: boolean;
      isLast: boolean;
    };

function getChecklistGroup(country: Country): ChecklistGroup {
  return country.continent ?? 'antarctic';
}

/** Returns the states and then the territories of `group`, each sorted by name under a heading. */
export function buildChecklistItems(
  group: ChecklistGroup,
  hiddenIso2s: ReadonlySet<string>,
  locale: Locale,
): ChecklistItem[] {
  const {compare} = new Intl.Collator(locale);
  const members = getCountries().filter(
    country =>
      getChecklistGroup(country) === group && !hiddenIso2s.has(country.iso2),
  );

  function buildSection(
    key: ChecklistSection,
    countries: readonly Country[],
  ): ChecklistItem[] {
    const iso2s = countries.map(country => country.iso2);
    const rows = iso2s
      .map(iso2 => createCountryTarget(iso2, locale))
      .sort((first, second) => compare(first.name, second.name))
      .map((target, index): ChecklistItem => ({
        type: 'country',
        key: target.refId,
        target,
        isFirst: index === 0,
        isLast: index === iso2s.length - 1,
      }));
    return rows.length === 0 ? [] : [{type: 'heading', key, iso2s}, ...rows];
  }

  return [
    ...buildSection(
      'countries',
      members.filter(country => country.isSovereign),
    ),
    ...buildSection(
      'territories',
      members.filter(country => !country.isSovereign),
    ),
  ];
}
