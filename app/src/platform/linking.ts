import type { LinkingOptions } from '@react-navigation/native';
import type { RouteList } from '@navigation/routes';

/** A phone's back button needs no addresses, and the one deep link is read by `SignInLink`. */
export const linking: LinkingOptions<RouteList> | undefined = undefined;
