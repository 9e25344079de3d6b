/** HTML that is already escaped. */
export interface Markup {
  source: string;
}

type TemplateValue = string | Markup | Markup[];

function serializeValue(value: TemplateValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value !== 'string') return value.source;
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
