import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { type Plugin, runnerImport } from 'vite';

const require = createRequire(import.meta.url);
const PACKAGE = '@react-native-vector-icons/material-design-icons';
const FONT = require.resolve(`${PACKAGE}/fonts/MaterialDesignIcons.ttf`);
const GLYPH_MAP = require.resolve(`${PACKAGE}/glyphmaps/MaterialDesignIcons.json`);

/** Cuts the icon font, and its table of 7,000 names, down to the theme's icons. */
export async function iconSubset(themeIcons: string): Promise<Plugin> {
  const { icons } = (await runnerImport<{ icons: Record<string, string> }>(themeIcons)).module;
  const all: Record<string, number> = require(GLYPH_MAP);
  const used = Object.fromEntries(Object.values(icons).map(name => [name, all[name]!]));
  return {
    name: 'icon-subset',
    apply: 'build',
    enforce: 'pre',
    load: {
      filter: { id: /MaterialDesignIcons\.(json|ttf)$/ },
      async handler(id) {
        if (id.endsWith('.json')) return JSON.stringify(used);
        const glyphs = String.fromCodePoint(...Object.values(used));
        const source = await subsetFont(await readFile(FONT), glyphs);
        const font = this.emitFile({ type: 'asset', name: 'icons.ttf', source });
        return `export default import.meta.ROLLUP_FILE_URL_${font};`;
      },
    },
  };
}
