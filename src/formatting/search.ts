function foldText(text: string): string {
  // The Vietnamese đ is a letter of its own, so Unicode does not decompose it.
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
}

/** Returns whether each word of `searchText` occurs in `texts`, ignoring case and accents. */
export function matchesSearch(searchText: string, texts: (string | null)[]): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
