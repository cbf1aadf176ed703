/** Safe markup. It stays in chunks until the end, so that each image is copied only once. */
export interface Html {
  chunks: readonly string[];
}

type HtmlValue = string | number | false | null | Html | readonly Html[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function listChunks(value: HtmlValue): readonly string[] {
  if (value === false || value === null) return [];
  if (typeof value !== 'object') return [escapeText(String(value))];
  return 'chunks' in value ? value.chunks : value.flatMap((item) => item.chunks);
}

/** A template tag that escapes every interpolated string. `false` and `null` print nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    chunks: literals.flatMap((literal, index) => [literal, ...listChunks(values[index] ?? null)]),
  };
}

/** Exempts `source` from escaping. It must never hold text that a user typed. */
export function trustSource(source: string): Html {
  return { chunks: [source] };
}

export function serializeHtml({ chunks }: Html): string {
  return chunks.join('');
}
