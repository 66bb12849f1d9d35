import type { QuickAddToken } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from '../../components/Text';
import { useTheme } from '../../theme';
import { splitHighlightSegments } from './highlightSegments';

type HighlightedTextProps = TextProps & { text: string; tokens: readonly QuickAddToken[] };

/** Marks the parsed phrases of `text`. A highlight never changes the position of a character. */
export function HighlightedText({ text, tokens, ...props }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const highlightStyle = [
    { backgroundColor: colors.accentBackground },
    // Native text spans have neither a radius nor a shadow.
    Platform.OS === 'web' && {
      borderRadius: 4,
      boxShadow: `0 0 0 1.5px ${colors.accentBackground}`,
    },
  ];
  return (
    <Text {...props}>
      {splitHighlightSegments(text, tokens).map((segment) =>
        segment.isHighlighted ? (
          <Text
            key={segment.start}
            testID="highlight"
            variant="inherit"
            color="accent"
            style={highlightStyle}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
