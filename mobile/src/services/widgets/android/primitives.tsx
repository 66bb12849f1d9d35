// The library calls these components as plain functions: no hooks, fragments or `null` results.
import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
} from 'react-native-android-widget';
import { MIN_TOUCH_SIZE, TYPOGRAPHY, type ColorToken, type TextVariant } from '../../../theme';
import type { WidgetContent } from '../types';

export const COMPLETE_ACTION = 'COMPLETE_TASK';

export type WidgetColors = Record<ColorToken, HexColor>;

/** `height` is in dp. */
export type WidgetProps = { content: WidgetContent; colors: WidgetColors; height: number };

export function getLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

type WidgetTextProps = { text: string; variant: TextVariant; color: HexColor; maxLines?: number };

export function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps): JSX.Element {
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ color, fontFamily, fontSize }}
    />
  );
}

type WidgetIconProps = ClickActionProps & {
  /** SVG elements in a 44 by 44 view box. */
  shapes: string;
  size?: number;
};

export function WidgetIcon({
  shapes,
  size = MIN_TOUCH_SIZE,
  ...clickProps
}: WidgetIconProps): JSX.Element {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 44" fill="none" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`;
  return (
    <FlexWidget {...clickProps}>
      <SvgWidget svg={svg} style={{ width: size, height: size }} />
    </FlexWidget>
  );
}

export function drawAddIcon({ accent, onAccent }: WidgetColors): string {
  return `<circle cx="22" cy="22" r="20" fill="${accent}"/><path d="M22 15v14M15 22h14" stroke="${onAccent}" stroke-width="2.2"/>`;
}
