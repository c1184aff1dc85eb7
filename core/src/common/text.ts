/** One spelling for what looks the same: composed accents, single spaces, none at the ends. */
export function tidyText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** For searching: ignores letter case, spacing and accents. */
export function searchForm(text: string): string {
  return tidyText(
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, ''),
  );
}
