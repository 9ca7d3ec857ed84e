import { CommonActions, type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackRoutes, TabRoutes } from '../src/navigation/routes';

type Routes = StackRoutes & TabRoutes;

/** A tab or stack route. */
export type AppRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];

const TAB_NAMES: readonly string[] = [
  'Before',
  'Flight',
  'Logbook',
  'Campus',
  'More',
] satisfies (keyof TabRoutes)[];

export function openRoute(
  navigation: NavigationContainerRef<StackRoutes>,
  { name, params }: AppRoute,
): void {
  if (!TAB_NAMES.includes(name)) {
    navigation.dispatch(CommonActions.navigate(name, params));
    return;
  }
  navigation.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
}
