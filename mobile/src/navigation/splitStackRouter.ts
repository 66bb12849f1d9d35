import { StackRouter, type StackRouterOptions } from '@react-navigation/native';
import { isDetailRoute } from '../config/routes';

/** A stack router in which going back from a list also closes the task that is open beside it. */
export function createSplitStackRouter(
  options: StackRouterOptions,
): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const index = state.routes.findLastIndex((route) => !isDetailRoute(route));
      const isLeavingList = action.type === 'GO_BACK' && action.source === state.routes[index]?.key;
      return router.getStateForAction(
        isLeavingList ? { ...state, index, routes: state.routes.slice(0, index + 1) } : state,
        action,
        config,
      );
    },
  };
}
