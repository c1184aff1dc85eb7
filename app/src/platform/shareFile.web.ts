import type { TextFile } from './shareFile.types';

/** Some browsers read the address only after she has answered a "Save this file?" question. */
const ADDRESS_LIFE_MS = 60_000;

/** A download is hers to keep, and the page has no copy of its own. */
export async function removeSharedFiles(): Promise<void> {}

/** Downloads the file. */
export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}
