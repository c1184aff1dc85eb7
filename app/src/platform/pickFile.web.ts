import type { PickedFile } from './pickFile.types';

/** Opens the browser's file chooser. Null if she closes it. */
export function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, type: file.type || undefined, size: file.size, part: file }
          : null,
      );
    };
    input.click();
  });
}
