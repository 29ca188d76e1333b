import { CommonActions } from '@react-navigation/native';

/**
 * Returns a navigation action that pops the top routes for as long as their name is in `routeNames`,
 * and then pushes `newRoutes`. Going back cannot reopen the steps of a finished flow.
 */
export function replaceTopRoutes(routeNames, ...newRoutes) {
  return (state) => {
    const routes = [...state.routes];
    while (routeNames.includes(routes.at(-1).name)) routes.pop();
    routes.push(...newRoutes);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
