import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDetailRoute } from '../config/routes';
import { Scene } from './Scene';
import type { SplitStackViewProps } from './SplitStackView';
import { useDetailPaneStyle } from './useDetailPaneStyle';

export function SplitStackView({
  hasDetailPane,
  state,
  descriptors,
}: SplitStackViewProps): ReactNode {
  const paneStyle = useDetailPaneStyle();
  const mainIndex = state.routes.findLastIndex((route) => !hasDetailPane || !isDetailRoute(route));

  return (
    <View role="main" style={styles.fill}>
      {state.routes.map((route, index) => (
        <View
          key={route.key}
          style={hasDetailPane && isDetailRoute(route) ? paneStyle : StyleSheet.absoluteFill}
        >
          <Scene isVisible={index === mainIndex || index === state.index}>
            {descriptors[route.key]?.render()}
          </Scene>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
