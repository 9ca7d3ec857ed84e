/** Markup that `renderHtml` has produced, and so inserts without escaping it again. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly HtmlValue[];

const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Matches markup characters, and the control characters that neither HTML nor XML allows. */
const UNSAFE_CHARACTER_PATTERN = /[&<>"'\u0000-\u0008\u000b\u000c\u000e-\u001f]/g;

function escapeCharacter(character: string): string {
  return ENTITY_BY_CHARACTER[character] ?? '';
}

function serializeValue(value: HtmlValue): string {
  if (typeof value === 'string') return value.replace(UNSAFE_CHARACTER_PATTERN, escapeCharacter);
  if (typeof value === 'number') return String(value);
  if ('markup' in value) return value.markup;
  let markup = '';
  for (const item of value) markup += serializeValue(item);
  return markup;
}

/** A template tag that escapes each interpolated string for text and quoted attributes. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = '';
  for (let index = 0; index < literals.length; index += 1) {
    const value = values[index];
    markup += literals[index];
    if (value !== undefined) markup += serializeValue(value);
  }
  return { markup };
}
