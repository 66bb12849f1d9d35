import { LIMITS, listTags } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { PickerFooter } from '../../components/PickerFooter';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { SPACING } from '../../theme';
import type { FieldSheetProps } from './fieldSheet';

type TagSheetProps = FieldSheetProps<readonly string[], string[]>;

function OpenTagSheet({
  title = t('taskFields.tags'),
  value: selectedTags,
  onChange,
  onClose,
}: TagSheetProps): ReactNode {
  const account = useAccount();
  // Read once, so that a tag stays available after it is removed from its only task.
  const [initialTags] = useState(() => [...selectedTags, ...listTags(account.getContext().rows)]);
  const [text, setText] = useState('');
  const query = text.trim().replace(/^@\s*/, '');
  const matchingTags = [...new Set([...initialTags, ...selectedTags])].filter((tag) =>
    tag.toLowerCase().includes(query.toLowerCase()),
  );
  const existingTag = matchingTags.find((tag) => tag.length === query.length);
  const isAtLimit = selectedTags.length >= LIMITS.tagsPerTask;

  function toggleTag(tag: string): void {
    setText('');
    const otherTags = selectedTags.filter((other) => other !== tag);
    onChange(selectedTags.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  function addTypedTag(): void {
    const tag = existingTag ?? query;
    if (tag && !isAtLimit && !selectedTags.includes(tag)) toggleTag(tag);
  }

  function submitTags(): void {
    addTypedTag();
    onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      contentStyle={styles.content}
      footer={<PickerFooter onDone={submitTags} />}
    >
      <TextField
        label={t('taskFields.tagField')}
        labelHidden
        placeholder={t('taskFields.tagField')}
        icon="tag"
        autoCapitalize="none"
        maxLength={LIMITS.tagLength}
        hint={isAtLimit ? t('taskFields.tagLimit', { count: LIMITS.tagsPerTask }) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
      />
      <ChipRow>
        {matchingTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            selected={selectedTags.includes(tag)}
            disabled={isAtLimit && !selectedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
        {query !== '' && !existingTag && (
          <Chip
            icon="plus"
            label={t('taskFields.addTag', { tag: query })}
            disabled={isAtLimit}
            onPress={addTypedTag}
          />
        )}
        {query === '' && matchingTags.length === 0 && (
          <Text color="textSecondary">{t('taskFields.noTags')}</Text>
        )}
      </ChipRow>
    </Sheet>
  );
}

/** Every toggle calls `onChange`, and the sheet stays open. */
export function TagSheet(props: TagSheetProps): ReactNode {
  return props.visible ? <OpenTagSheet {...props} /> : null;
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
