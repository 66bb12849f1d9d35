import type { DraftField } from '@nowlane/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { SPACING } from '../../theme';

const PICKER_BUTTONS = [
  { field: 'dueDate', icon: 'calendar' },
  { field: 'reminderOffsetMin', icon: 'bell' },
  { field: 'projectId', icon: 'hash' },
  { field: 'priority', icon: 'flag' },
  { field: 'tags', icon: 'tag' },
] as const;

type QuickAddToolbarProps = { onOpenPicker: (field: DraftField) => void; onSave: () => void };

const PickerButtons = memo(function PickerButtons({
  onOpenPicker,
}: Pick<QuickAddToolbarProps, 'onOpenPicker'>): ReactNode {
  return (
    <View style={styles.pickerButtons}>
      {PICKER_BUTTONS.map(({ field, icon }) => (
        <IconButton
          key={field}
          variant="plain"
          icon={icon}
          label={t(`quickAdd.picker.${field}`)}
          onPress={() => onOpenPicker(field)}
        />
      ))}
    </View>
  );
});

export function QuickAddToolbar({ onOpenPicker, onSave }: QuickAddToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <PickerButtons onOpenPicker={onOpenPicker} />
      <Button compact label={t('common.save')} onPress={onSave} style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  pickerButtons: { flexGrow: 3, flexDirection: 'row', marginLeft: -SPACING.md },
  saveButton: { flexGrow: 2 },
});
