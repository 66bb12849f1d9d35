import type { QuickAddToken } from '@nowlane/core';
import type { ReactNode } from 'react';
import { SegmentedText } from '../../components/SegmentedText';
import type { TextProps } from '../../components/Text';
import { splitHighlightSegments } from './highlightSegments';

type HighlightedTextProps = TextProps & { text: string; tokens: readonly QuickAddToken[] };

/** Marks the parsed phrases of `text`. */
export function HighlightedText({ text, tokens, ...props }: HighlightedTextProps): ReactNode {
  return <SegmentedText {...props} segments={splitHighlightSegments(text, tokens)} />;
}
