/** Markup that is inserted as it is. Every plain string is escaped. */
export interface Html {
  markup: string;
}

export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/**
 * A template tag that escapes its values. It is not named `html`, because Prettier would indent such
 * templates, and that whitespace would repeat for every record.
 */
export function markup(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let result = literals[0] ?? '';
  values.forEach((value, index) => {
    result += renderValue(value) + literals[index + 1];
  });
  return { markup: result };
}
