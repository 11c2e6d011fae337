/** Markup that is safe to insert as it is. Only the `markup` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

type Value = Markup | string | number | false | null | undefined | Value[];

function renderValue(value: Value): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value == null) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag for HTML. It escapes every interpolated string and number. */
export function markup(parts: TemplateStringsArray, ...values: Value[]): Markup {
  return new Markup(parts.map((part, index) => part + renderValue(values[index])).join(''));
}
