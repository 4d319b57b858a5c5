import { escapeHtml } from '@/formatting/html';

/** Markup that is already safe, and that `html` therefore inserts unchanged. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | null | false | Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content === null || content === false ? '' : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = strings.map((string, index) => string + serializeContent(contents[index] ?? null));
  return new Markup(parts.join(''));
}

/** Prints a user's text as typed: with its line breaks, and in its own writing direction. */
export function renderText(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}
