import type { LinkingOptions } from '@react-navigation/native';
import type { RouteList } from '@navigation/routes';

/** Makes the browser's back button work, with one address so that its history tells nothing. */
export const linking: LinkingOptions<RouteList> = {
  prefixes: [],
  getPathFromState: () => '/app/',
  getStateFromPath: () => undefined,
};
