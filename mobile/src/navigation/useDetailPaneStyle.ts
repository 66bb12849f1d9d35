import type { ViewStyle } from 'react-native';
import { BORDER_WIDTH, useTheme } from '../theme';
import { useDetailPaneWidth } from './paneLayout';

export function useDetailPaneStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: useDetailPaneWidth(),
    borderLeftWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  };
}
