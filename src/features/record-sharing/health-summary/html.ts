/** Markup that is safe to insert into a document. */
export interface Html {
  markup: string;
}

export type HtmlContent = string | number | null | Html | HtmlContent[];

/** A template tag that escapes every interpolated string. Null renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(values[index] ?? null)).join(''),
  };
}

/** Returns `text` as a CSS string with every character escaped, so it cannot end its rule or its element. */
export function createCssString(text: string): Html {
  const escapes = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)}`);
  return { markup: `"${escapes.join('')}"` };
}

function renderContent(content: HtmlContent): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
