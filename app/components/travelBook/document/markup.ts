/** HTML that needs no further escaping. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = Markup | readonly Markup[] | string | number | false;

function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function formatValue(value: MarkupValue): string {
  switch (typeof value) {
    case 'boolean':
      return '';
    case 'number':
      return String(Math.round(value * 100) / 100);
    case 'string':
      return escapeText(value);
    default:
      return 'html' in value ? value.html : value.map(formatValue).join('');
  }
}

/** A template tag that escapes each string, for element content and double-quoted attributes. */
export function markup(
  literals: TemplateStringsArray,
  ...values: MarkupValue[]
): Markup {
  return {
    html: literals.reduce(
      (html, literal, index) => html + formatValue(values[index - 1]) + literal,
    ),
  };
}
