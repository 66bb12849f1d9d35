import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { drawAddIcon, getLinkProps, WidgetIcon, type WidgetProps } from './primitives';

/** Matches a launcher icon. */
const ICON_SIZE = 56;

export function QuickAddWidget({ content: { addLink }, colors, height }: WidgetProps): JSX.Element {
  return (
    <FlexWidget
      {...getLinkProps(addLink.url, addLink.label)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <WidgetIcon shapes={drawAddIcon(colors)} size={Math.min(ICON_SIZE, height)} />
    </FlexWidget>
  );
}
