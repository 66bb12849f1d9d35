import { StyleSheet } from 'react-native';
import { ROW_PADDING, SPACING } from '../../theme';

/** Shared by the row, its editor and the add field, so that their text aligns. */
export const subtaskStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: ROW_PADDING, paddingRight: 2 },
  text: {
    flex: 1,
    minWidth: 0,
    paddingTop: 11,
    paddingBottom: 12,
    paddingLeft: SPACING.md,
    paddingRight: 0,
  },
  input: { lineHeight: 22 },
});
