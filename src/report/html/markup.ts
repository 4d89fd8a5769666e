/** HTML that is safe to insert as it is. */
export class Markup {
  constructor(readonly html: string) {}
}

/** Null and false render nothing. */
export type Content = Markup | string | number | null | false | Content[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function toHtml(content: Content | undefined): string {
  if (content instanceof Markup) {
    return content.html;
  }
  if (Array.isArray(content)) {
    return content.map(toHtml).join('');
  }
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return typeof content === 'number' ? String(content) : '';
}

/** A template tag that escapes every interpolated string. All report HTML is built with it. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(literals.reduce((html, literal, index) => html + literal + toHtml(contents[index]), ''));
}
