import { NativeStackView } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDetailRoute } from '../config/routes';
import { useDetailPaneStyle } from './useDetailPaneStyle';

export type SplitStackViewProps = ComponentProps<typeof NativeStackView> & {
  hasDetailPane: boolean;
};

export function SplitStackView({ hasDetailPane, state, ...props }: SplitStackViewProps): ReactNode {
  const paneStyle = useDetailPaneStyle();
  const routes = state.routes.filter((route) => !hasDetailPane || !isDetailRoute(route));
  const topRoute = state.routes[state.index];

  return (
    <View style={styles.fill}>
      <NativeStackView {...props} state={{ ...state, routes, index: routes.length - 1 }} />
      {topRoute && !routes.includes(topRoute) && (
        <View key={topRoute.key} style={paneStyle}>
          {props.descriptors[topRoute.key]?.render()}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
