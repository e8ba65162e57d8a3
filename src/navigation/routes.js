import { FEATURES } from '../screens/features';

export const TAB_ROUTES = FEATURES.flatMap((feature) => feature.tab ?? []);
export const STACK_ROUTES = FEATURES.flatMap((feature) => feature.routes ?? []);

function mapPaths(routes) {
  const linkableRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkableRoutes.map(({ name, path }) => [name, path]));
}

/** React Navigation's linking configuration. A link opens above the tabs, so Back reaches them. */
export const LINKING_CONFIG = {
  initialRouteName: 'Main',
  screens: {
    Main: { screens: { Tabs: { screens: mapPaths(TAB_ROUTES) } } },
    ...mapPaths(STACK_ROUTES),
  },
};
