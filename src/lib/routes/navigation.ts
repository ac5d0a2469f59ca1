import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import { closeSheets } from '../overlays/sheets';
import type { StackParams, TabParams } from '.';

export const navigationRef = createNavigationContainerRef<StackParams>();

type RouteArguments<Params> = {
  [Name in keyof Params]: undefined extends Params[Name]
    ? [name: Name, params?: Params[Name]]
    : [name: Name, params: Params[Name]];
}[keyof Params];

function dispatchAction(action: Parameters<typeof navigationRef.dispatch>[0]): void {
  closeSheets();
  navigationRef.dispatch(action);
}

/** Pushes a screen, unless it is already on top with the same parameters, as after a double tap. */
export function openScreen(...[name, params]: RouteArguments<StackParams>): void {
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params))
    closeSheets();
  else dispatchAction(StackActions.push(name, params));
}

export function replaceScreen(...[name, params]: RouteArguments<StackParams>): void {
  dispatchAction(StackActions.replace(name, params));
}

/** Closes every stacked screen. */
export function openTab(...[name, params]: RouteArguments<TabParams>): void {
  dispatchAction(StackActions.popTo('Tabs', { screen: name, params }));
}

export function closeScreen(): void {
  dispatchAction(StackActions.pop());
}
