/** One spelling for what looks the same: composed accents, single spaces, none at the ends. */
export function tidyText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** For searching: ignores letter case, spacing, accents and the shape of an apostrophe. */
export function searchForm(text: string): string {
  return tidyText(
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u2018\u2019]/g, "'")
      .replace(/[\u0300-\u036f]/g, ''),
  );
}
