import type { QuickAddToken } from '@nowlane/core';
import type { TextStyle } from 'react-native';
import type { TextInputProps } from '../../components/TextInput';
import { FONT_FAMILIES } from '../../theme';

export type HighlightedInputProps = Omit<TextInputProps, 'value' | 'style' | 'children'> & {
  text: string;
  tokens: readonly QuickAddToken[];
  /** Called for the Enter key, which keeps the focus and inserts no line break. */
  onSubmit: () => void;
};

export const INPUT_TEXT_STYLE = {
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: 19,
  lineHeight: 30,
} satisfies TextStyle;

/** With this padding, a single line is a full touch target. */
export const INPUT_PADDING = 7;

export const MAX_INPUT_HEIGHT = 5 * INPUT_TEXT_STYLE.lineHeight + 2 * INPUT_PADDING;
