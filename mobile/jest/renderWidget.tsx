import { runInNewContext } from 'node:vm';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { jsx, jsxs } from 'react/jsx-runtime';
import { launcher } from './mocks/androidWidget';
import { layoutSources, widgetCenter } from './mocks/expoWidgets';

type Props = Record<string, unknown> & { modifiers?: Props[]; clickActionData?: Props };
type ViewNode = { props: Props; children?: ViewNode[] | null };

function listProps({ props, children }: ViewNode): Props[] {
  return [props, ...(props.modifiers ?? []), ...(children ?? []).flatMap(listProps)];
}

/** Reduces the native view tree of either platform to what a test asserts. */
function summarizeTree(tree: unknown) {
  const propsList = listProps(tree as ViewNode);
  return {
    propsList,
    texts: propsList.flatMap(({ text }) => text ?? []),
    urls: propsList.flatMap(
      (props) => props.destination ?? props.url ?? props.clickActionData?.uri ?? [],
    ),
    json: JSON.stringify(tree),
  };
}

/** Calls a compiled layout with only the globals that the iOS widget extension defines. */
export function evaluateLayout(name: string, props: object, environment: object) {
  const layout = runInNewContext(`(${layoutSources.get(name)})`, {
    ...require('@expo/ui/swift-ui'),
    ...require('@expo/ui/swift-ui/modifiers'),
    _jsx: jsx,
    _jsxs: jsxs,
  });
  return layout(props, environment);
}

export function renderSwiftUi(element: ReactElement) {
  return summarizeTree(render(element).toJSON());
}

/** Returns what the home screen shows at the current time. `widgetFamily` applies to iOS. */
export function renderWidget(
  name: string,
  colorScheme: 'light' | 'dark' = 'light',
  widgetFamily = 'systemLarge',
) {
  if (Platform.OS === 'android') return summarizeTree(launcher.drawings.get(name)![colorScheme]);
  const props = widgetCenter.getCurrentProps(name) ?? {};
  return renderSwiftUi(evaluateLayout(name, props, { colorScheme, widgetFamily }));
}
