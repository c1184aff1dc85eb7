import { mergeConfig } from 'vite';
import config from '../vite.config.mts';

/** The build that is served. Minifying drops the libraries' notices, so they get a file. */
export default mergeConfig(config, { build: { license: { fileName: 'licenses.md' } } });
