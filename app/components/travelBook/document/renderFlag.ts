import {getFlagSvg} from '../../../services/reference/flags';
import {markup, type Markup} from './markup';

export function renderFlag(iso2: string): Markup {
  return markup`<span class="flag">${{html: getFlagSvg(iso2) ?? ''}}</span>`;
}
