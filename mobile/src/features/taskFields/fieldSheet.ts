/** The props of a sheet that edits one task field and stores nothing itself. */
export type FieldSheetProps<Value, NextValue = Value> = {
  visible: boolean;
  /** Replaces the name of the field. */
  title?: string;
  value: Value;
  onChange: (value: NextValue) => void;
  onClose: () => void;
};
