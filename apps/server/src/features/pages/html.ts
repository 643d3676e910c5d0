import { escapeUTF8 } from 'entities';

/** Markup that is already safe to send. */
export interface Html {
  markup: string;
}

function markupOf(part: string | Html | Html[]): string {
  if (typeof part === 'string') return escapeUTF8(part);
  return Array.isArray(part) ? part.map(markupOf).join('\n') : part.markup;
}

/** A template in which every string stays text. */
export function html(strings: TemplateStringsArray, ...parts: (string | Html | Html[])[]): Html {
  return { markup: String.raw({ raw: strings }, ...parts.map(markupOf)) };
}
