import type { TextSegment } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../theme';
import { Text, type TextProps } from './Text';

type SegmentedTextProps = TextProps & { segments: readonly TextSegment[] };

/** Text with highlighted parts. A highlight never changes the position of a character. */
export function SegmentedText({ segments, ...props }: SegmentedTextProps): ReactNode {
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
      {segments.map(({ start, text, isHighlighted }) =>
        isHighlighted ? (
          <Text
            key={start}
            testID="highlight"
            variant="inherit"
            color="accent"
            style={highlightStyle}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
