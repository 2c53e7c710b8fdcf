import type {CityMatch, Region} from '../places';
import type {MarkKind} from '../userData';
import {
  createCountryPlace,
  createMatch,
  createRegionPlace,
  type Gazetteer,
  type Place,
  type PlaceMatch,
} from './gazetteer';
import type {NameToken} from './importSource';
import {
  createQualifierTest,
  createRegionTest,
  findCountryIso2s,
} from './qualifiers';
import {isMajorCity, rankPlaces} from './rankPlaces';
import {MAX_NAME_LENGTH} from './tokenizeNames';

export interface NameMatch
  extends PlaceMatch, Pick<NameToken, 'status' | 'year'> {}

export interface MatchScope {
  gazetteer: Gazetteer;
  kinds: readonly MarkKind[];
  /** Limits cities and regions to these countries, unless it is empty. */
  countryIso2s: readonly string[];
}

/** The places that the next `tokenCount` tokens stand for. */
interface Reading {
  tokenCount: number;
  candidates: Place[];
}

/** A name and two qualifiers ("Portland, OR, USA"), or "Cocos (Keeling) Islands". */
const MAX_TOKENS_PER_PLACE = 3;

const CONJUNCTION_PATTERN = /\s(?:and|und|et|y|e|en|i|и|і|ve|dan|और)\s|[&+/]/i;
const TWO_LETTER_CODE_PATTERN = /^[a-z]{2}$/i;

function isInScope(
  countryIso2: string,
  token: NameToken,
  scope: MatchScope,
): boolean {
  const {countryIso2s} = scope;
  return (
    (countryIso2s.length === 0 || countryIso2s.includes(countryIso2)) &&
    (token.flagIso2 ?? countryIso2) === countryIso2
  );
}

function findCities(token: NameToken, scope: MatchScope): CityMatch[] {
  return scope.kinds.includes('city')
    ? scope.gazetteer
        .findCities(token.text)
        .filter(({city}) => isInScope(city.countryIso2, token, scope))
    : [];
}

function findRegions(token: NameToken, scope: MatchScope): Region[] {
  return scope.gazetteer
    .findRegions(token.text)
    .filter(region => isInScope(region.countryIso2, token, scope));
}

/** Reads a country name that punctuation split: "Korea, South", "Korea (Republic of)". */
function readSplitCountry(
  tokens: readonly NameToken[],
  {gazetteer}: MatchScope,
): Reading | null {
  const isCode = ({text}: NameToken): boolean =>
    gazetteer.findCountryByCode(text) !== undefined;
  // Joined, "IN, DE" would spell India in French.
  if (tokens.slice(0, 2).every(isCode)) {
    return null;
  }
  for (let tokenCount = tokens.length; tokenCount > 1; tokenCount--) {
    const [first, ...rest] = tokens
      .slice(0, tokenCount)
      .map(token => token.text);
    const iso2s = new Set([
      ...gazetteer.findCountries([first, ...rest].join(' ')),
      ...gazetteer.findCountries([...rest, first].join(' ')),
    ]);
    if (iso2s.size > 0) {
      return {tokenCount, candidates: [...iso2s].map(createCountryPlace)};
    }
  }
  return null;
}

/** Returns null if the first token is no country, or is a city after all: "Lebanon, PA". */
function readCountry(
  tokens: readonly NameToken[],
  scope: MatchScope,
): Reading | null {
  const {gazetteer} = scope;
  const [token] = tokens;
  const nextText = tokens[1]?.text ?? '';
  const namedIso2s = findCountryIso2s(token.text, gazetteer);
  const flaggedIso2s = namedIso2s.filter(iso2 => iso2 === token.flagIso2);
  const iso2s = flaggedIso2s.length > 0 ? flaggedIso2s : namedIso2s;
  // Beside the flag of the United States, Georgia is the state.
  const isFlaggedRegion =
    token.flagIso2 !== undefined &&
    flaggedIso2s.length === 0 &&
    findRegions(token, scope).length > 0;
  if (iso2s.length === 0 || isFlaggedRegion) {
    return null;
  }
  const candidates = iso2s.map(createCountryPlace);
  if (nextText === '') {
    return {tokenCount: 1, candidates};
  }

  const nextIso2s = gazetteer.findCountries(nextText);
  if (nextIso2s.length === 0) {
    const isInNextRegion = createRegionTest(nextText, gazetteer);
    const isCity = findCities(token, scope).some(({city}) =>
      isInNextRegion(city),
    );
    return isCity ? null : {tokenCount: 1, candidates};
  }
  // "Georgia, USA" is either two countries or a state. "Niger, Nigeria" is taken as two countries.
  const regions = gazetteer
    .findRegions(token.text)
    .filter(
      ({countryIso2}) => countryIso2 === 'US' && nextIso2s.includes('US'),
    );
  const isPair = tokens.length === 2 && scope.kinds.includes('city');
  return {
    tokenCount: 1,
    candidates: isPair
      ? [...regions.map(createRegionPlace), ...candidates]
      : candidates,
  };
}

/** Reads a city or a region, and the following tokens that name its region or country. */
function readCityOrRegion(
  [token, ...nextTokens]: readonly NameToken[],
  scope: MatchScope,
): Reading {
  const {gazetteer} = scope;
  let cities = findCities(token, scope);
  let regions = findRegions(token, scope);
  let candidates = rankPlaces(cities, regions);
  let tokenCount = 1;

  for (const {text} of nextTokens) {
    const isQualified = createQualifierTest(text, gazetteer);
    const countryIso2s = findCountryIso2s(text, gazetteer);
    cities = cities.filter(({city}) => isQualified(city));
    regions = regions.filter(region =>
      countryIso2s.includes(region.countryIso2),
    );
    const qualifiedCandidates = rankPlaces(cities, regions);
    if (qualifiedCandidates.length === 0) {
      // In "Smallville, CA" the code is a qualifier that failed, and must not mark Canada.
      const isCode =
        TWO_LETTER_CODE_PATTERN.test(text) &&
        gazetteer.findCountries(text).length === 0;
      return isCode && tokenCount === 1 && scope.kinds.includes('city')
        ? {tokenCount: 2, candidates: []}
        : {tokenCount, candidates};
    }
    // "Rome, New York" is either two cities or one, so the second name stays a place of its own.
    const isRedirected =
      candidates.length === 1 &&
      candidates[0].refId !== qualifiedCandidates[0].refId;
    if (
      isRedirected &&
      countryIso2s.length === 0 &&
      gazetteer.findCities(text).some(isMajorCity)
    ) {
      return {tokenCount, candidates: [...candidates, ...qualifiedCandidates]};
    }
    candidates = qualifiedCandidates;
    tokenCount++;
  }
  return {tokenCount, candidates};
}

function readPlace(tokens: readonly NameToken[], scope: MatchScope): Reading {
  const countryReading = scope.kinds.includes('country')
    ? (readSplitCountry(tokens, scope) ?? readCountry(tokens, scope))
    : null;
  return countryReading ?? readCityOrRegion(tokens, scope);
}

function matchTokens(
  tokens: readonly NameToken[],
  scope: MatchScope,
): NameMatch[] {
  const matches: NameMatch[] = [];
  let index = 0;
  while (index < tokens.length) {
    const nextTokens = tokens.slice(index, index + MAX_TOKENS_PER_PLACE);
    const {tokenCount, candidates} = readPlace(nextTokens, scope);
    const usedTokens = nextTokens.slice(0, tokenCount);
    matches.push({
      ...createMatch(
        usedTokens.map(token => token.text).join(', '),
        candidates,
      ),
      status: usedTokens.find(token => token.status)?.status,
      year: usedTokens.find(token => token.year)?.year,
    });
    index += tokenCount;
  }
  return matches;
}

/** Returns "France and Spain" as its names, and "Denver CO" as a name and each possible qualifier. */
export function getNameSplits(text: string): string[][] {
  if (text.length >= MAX_NAME_LENGTH) {
    return [];
  }
  const words = text.split(/\s+/);
  const splits = [
    text.split(CONJUNCTION_PATTERN).map(name => name.trim()),
    ...[1, 2].map(wordCount => [
      words.slice(0, -wordCount).join(' '),
      words.slice(-wordCount).join(' '),
    ]),
  ];
  return splits.filter(names => names.length > 1 && !names.includes(''));
}

/** Tries the splits of an unknown name. One counts only if every part of it is known. */
function matchSplitName(match: NameMatch, scope: MatchScope): NameMatch[] {
  const {text, status, year} = match;
  for (const names of getNameSplits(text)) {
    const matches = matchTokens(
      names.map(name => ({text: name, status, year})),
      scope,
    );
    const isList = CONJUNCTION_PATTERN.test(text);
    if (
      matches.every(({candidates}) => candidates.length > 0) &&
      (isList || matches.length === 1)
    ) {
      return matches;
    }
  }
  return [match];
}

/** Matches a sequence of names, in which a later token may complete or qualify an earlier one. */
export function matchNames(
  tokens: readonly NameToken[],
  scope: MatchScope,
): NameMatch[] {
  return matchTokens(tokens, scope).flatMap(match =>
    match.candidates.length > 0 ? [match] : matchSplitName(match, scope),
  );
}
