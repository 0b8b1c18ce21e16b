/** HTML that is safe to insert. The class is not exported, so only `html` can create one. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** `false`, `null` and `undefined` render as nothing, as in JSX. */
export type HtmlValue = Markup | string | number | false | null | undefined | HtmlValue[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

const encodeCharacter = (character: string): string => `&#${character.charCodeAt(0)};`;

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(SPECIAL_CHARACTERS, encodeCharacter);
}

/** A template tag that escapes each value for use as text or inside a quoted attribute. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    literals.reduce((source, literal, index) => source + renderValue(values[index - 1]) + literal)
  );
}
