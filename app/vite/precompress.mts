import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

/** Writes `.br` and `.gz` beside each asset, so that the server never compresses on request. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({ dir }) {
      const assets = path.join(dir!, 'assets');
      const names = (await readdir(assets)).filter(name => /\.(js|css|ttf)$/.test(name));
      await Promise.all(
        names.map(async name => {
          const file = path.join(assets, name);
          const bytes = await readFile(file);
          const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
          await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
          await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
        }),
      );
    },
  };
}
