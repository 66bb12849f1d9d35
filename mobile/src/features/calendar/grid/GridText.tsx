import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../../components/Text';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

export function GridText(props: TextProps): ReactNode {
  return (
    <Text
      variant="small"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...props}
    />
  );
}
