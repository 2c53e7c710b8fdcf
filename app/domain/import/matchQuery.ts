import type {Coordinates} from '../places';
import {MARK_KINDS, type PlaceReference} from '../userData';
import {
  createCityPlace,
  createCountryPlace,
  createMatch,
  createRegionPlace,
  type Gazetteer,
  type Place,
} from './gazetteer';
import type {NameToken, PlaceQuery} from './importSource';
import {matchBeansCode} from './matchBeansCode';
import {
  getNameSplits,
  matchNames,
  type MatchScope,
  type NameMatch,
} from './matchNames';

type ColumnsQuery = Extract<PlaceQuery, {type: 'columns'}>;
type LocationQuery = Extract<PlaceQuery, {type: 'location'}>;

const KILOMETERS_PER_DEGREE = 111.2;
/** The largest distance between a Polarsteps step and the city that has its name. */
const MAX_CITY_DISTANCE_KM = 50;

/** An equirectangular approximation, which is accurate enough at this range. */
function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const longitudeScale = Math.cos((first.lat * Math.PI) / 180);
  return (
    KILOMETERS_PER_DEGREE *
    Math.hypot(
      first.lat - second.lat,
      (first.lon - second.lon) * longitudeScale,
    )
  );
}

function findPlace(
  {kind, refId}: PlaceReference,
  gazetteer: Gazetteer,
): Place | undefined {
  switch (kind) {
    case 'country': {
      const iso2 = gazetteer.findCountryByCode(refId);
      return iso2 === undefined ? undefined : createCountryPlace(iso2);
    }
    case 'region': {
      const region = gazetteer.getRegion(refId.toUpperCase());
      return region && createRegionPlace(region);
    }
    case 'city': {
      const city = gazetteer.getCity(Number(refId));
      return city && createCityPlace(city);
    }
  }
}

/** Without a city of that name nearby, the step still yields its country. */
function matchLocation(
  {names, countryIso2, coordinates}: LocationQuery,
  gazetteer: Gazetteer,
): NameMatch[] {
  const text = names[0] ?? `${coordinates.lat}, ${coordinates.lon}`;
  for (const name of names) {
    const [nearest] = gazetteer
      .findCities(name)
      .map(({city}) => ({city, distanceKm: getDistanceKm(coordinates, city)}))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (nearest !== undefined && nearest.distanceKm <= MAX_CITY_DISTANCE_KM) {
      return [createMatch(text, [createCityPlace(nearest.city)])];
    }
  }
  const country = findPlace({kind: 'country', refId: countryIso2}, gazetteer);
  const countryMatches = country ? [createMatch(countryIso2, [country])] : [];
  return [...countryMatches, createMatch(text, [])];
}

/** A name that exists only outside the scope's countries is offered for confirmation. */
function matchNamesInScope(
  tokens: readonly NameToken[],
  scope: MatchScope,
): NameMatch[] {
  return matchNames(tokens, scope).flatMap(match =>
    match.candidates.length > 0 || scope.countryIso2s.length === 0
      ? [match]
      : matchNames([{text: match.text}], {...scope, countryIso2s: []}).map(
          widerMatch => ({
            ...widerMatch,
            isAmbiguous: widerMatch.candidates.length > 0,
          }),
        ),
  );
}

/** Beside a city or a place, the region column only qualifies it. */
function matchColumns(
  {countries, regions, cities, places}: ColumnsQuery,
  gazetteer: Gazetteer,
): NameMatch[] {
  const countryMatches = matchNames(countries, {
    gazetteer,
    kinds: ['country'],
    countryIso2s: [],
  });
  const countryIso2s = countryMatches.flatMap(match =>
    match.candidates.map(place => place.countryIso2),
  );
  const matchColumn = (
    tokens: NameToken[],
    kinds: MatchScope['kinds'],
  ): NameMatch[] => {
    const scope = {gazetteer, kinds, countryIso2s};
    if (tokens.length === 1 && regions.length === 1) {
      const [match] = matchNamesInScope([...tokens, ...regions], scope);
      if (match.candidates.length > 0) {
        return [match];
      }
    }
    return matchNamesInScope(tokens, scope);
  };

  if (cities.length + places.length > 0) {
    return [
      ...countryMatches,
      ...matchColumn(cities, ['city']),
      ...matchColumn(places, MARK_KINDS),
    ];
  }
  const regionMatches = regions.flatMap(token => {
    const [region] = countryIso2s.flatMap(
      iso2 => gazetteer.getRegion(`${iso2}-${token.text.toUpperCase()}`) ?? [],
    );
    return region
      ? [createMatch(token.text, [createRegionPlace(region)])]
      : matchNamesInScope([token], {
          gazetteer,
          kinds: ['region'],
          countryIso2s,
        });
  });
  return [...countryMatches, ...regionMatches];
}

export function matchQuery(
  query: PlaceQuery,
  gazetteer: Gazetteer,
): NameMatch[] {
  switch (query.type) {
    case 'names':
      return matchNames(query.tokens, {
        gazetteer,
        kinds: MARK_KINDS,
        countryIso2s: [],
      });
    case 'columns':
      return matchColumns(query, gazetteer);
    case 'reference': {
      const {kind, refId} = query.reference;
      const place = findPlace(query.reference, gazetteer);
      return [createMatch(`${kind} ${refId}`, place ? [place] : [])];
    }
    case 'beansCode':
      return matchBeansCode(query.code, gazetteer);
    case 'location':
      return matchLocation(query, gazetteer);
  }
}

function getCityNames(query: PlaceQuery): string[] {
  const expandToken = ({text}: NameToken): string[] => [
    text,
    ...getNameSplits(text).flat(),
  ];
  switch (query.type) {
    case 'names':
      return query.tokens.flatMap(expandToken);
    case 'columns':
      return [...query.cities, ...query.places].flatMap(expandToken);
    case 'location':
      return query.names;
    default:
      return [];
  }
}

/** Returns the cities that the gazetteer has to load before `matchQuery` runs on `queries`. */
export function getCityLookups(queries: readonly PlaceQuery[]): {
  names: string[];
  ids: number[];
} {
  const ids = queries.flatMap(query =>
    query.type === 'reference' && query.reference.kind === 'city'
      ? [Number(query.reference.refId)]
      : [],
  );
  return {
    names: queries.flatMap(getCityNames),
    ids: ids.filter(Number.isSafeInteger),
  };
}
