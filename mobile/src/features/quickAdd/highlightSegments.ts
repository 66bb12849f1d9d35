import { isScheduleType, type QuickAddToken, type TextSegment } from '@nowlane/core';

/** Partitions `text`. Adjacent date, time and recurrence tokens form one highlighted segment. */
export function splitHighlightSegments(
  text: string,
  tokens: readonly QuickAddToken[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    const previousToken = tokens[index - 1];
    const previousSegment = segments.at(-1);
    const gap = text.slice(offset, token.start);
    const isContinuation =
      previousToken &&
      !gap.trim() &&
      [previousToken, token].every(({ type }) => isScheduleType(type));
    if (previousSegment && isContinuation) {
      previousSegment.text += gap + token.text;
    } else {
      segments.push(
        { start: offset, text: gap, isHighlighted: false },
        { start: token.start, text: token.text, isHighlighted: true },
      );
    }
    offset = token.end;
  });
  segments.push({ start: offset, text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
