import {
  createNavigatorFactory,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
  NativeStackTypeBag,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { getRouteParams, type StackParamList } from '../config/routes';
import { OpenTaskContext } from '../features/tasks/useOpenTask';
import { useLayout } from '../theme';
import { createSplitStackRouter } from './splitStackRouter';
import { SplitStackView } from './SplitStackView';

function SplitStackNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { hasSidebar } = useLayout();
  const { state, navigation, descriptors, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitStackRouter, props);
  const taskId = getRouteParams(state.routes[state.index], 'TaskDetail')?.taskId ?? null;

  return render(
    <OpenTaskContext value={hasSidebar ? taskId : null}>
      <SplitStackView
        hasDetailPane={hasSidebar}
        state={state}
        navigation={navigation}
        descriptors={descriptors}
        describe={describe}
      />
    </OpenTaskContext>,
  );
}

/**
 * A stack that, in a wide window, shows Task detail beside the screen beneath it. The navigation
 * state is the same at every width, so links, history and resizing need no special handling.
 */
export const SplitStack: TypedNavigator<NativeStackTypeBag<StackParamList>> =
  createNavigatorFactory(SplitStackNavigator)();
