import {ADDED_FLAGS} from './corrections';
import {readPackageText} from './files';

/** Removes `class` attributes, which refer to no style sheet. */
function readFlagSvg(iso2: string): string {
  return readPackageText(`country-flag-icons/3x2/${iso2}.svg`).replace(
    / class="[^"]*"/g,
    '',
  );
}

export function createFlags(
  countryCodes: readonly string[],
): Record<string, string> {
  return Object.fromEntries(
    countryCodes.map(iso2 => [iso2, ADDED_FLAGS[iso2] ?? readFlagSvg(iso2)]),
  );
}
