const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds width, case and kana, so that text matches however the keyboard wrote it. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Splits a typed query at its spaces. A note matches if it contains every term. */
export function listSearchTerms(query: string): string[] {
  return foldSearchText(query).match(/\S+/g) ?? [];
}
