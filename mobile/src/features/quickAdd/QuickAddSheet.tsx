import {
  completeMarker,
  findMarkerAtCaret,
  LIMITS,
  listMarkerSuggestions,
  pickDraftValues,
  setDraftText,
  type DraftField,
  type QuickAddDefaults,
} from '@nowlane/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { scheduleInputFocus } from '../../components/scheduleInputFocus';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { TextInputHandle } from '../../components/TextInput';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { SPACING } from '../../theme';
import { DraftChips } from './DraftChips';
import { DraftLinesPreview } from './DraftLinesPreview';
import { DraftPicker } from './DraftPicker';
import { HighlightedInput } from './HighlightedInput';
import { QuickAddHeader } from './QuickAddHeader';
import { QuickAddToolbar } from './QuickAddToolbar';
import { SuggestionRow } from './SuggestionRow';
import { useCaret } from './useCaret';
import { useDraft } from './useDraft';
import { useSaveDraft } from './useSaveDraft';

type QuickAddSheetProps = { defaults: QuickAddDefaults; onClose: () => void };

export function QuickAddSheet({ defaults, onClose }: QuickAddSheetProps): ReactNode {
  const { getContext } = useAccount();
  const inputRef = useRef<TextInputHandle>(null);
  const { draft, resolvedDraft, setDraft } = useDraft(defaults);
  const { error, confirmation, saveDraft, undoSave } = useSaveDraft(draft, setDraft, onClose);
  const { caretIndex, moveCaret, resetCaret, selectionProps } = useCaret(draft.text.length);
  const [pickerField, setPickerField] = useState<DraftField | null>(null);
  const { tasks, tokens, values, isMultiline } = resolvedDraft;
  const marker = findMarkerAtCaret(draft.text, caretIndex);
  const suggestions = marker && listMarkerSuggestions(getContext(), marker, resolvedDraft);

  // Typing continues after every edit by a chip, a suggestion or a picker.
  useEffect(() => {
    if (pickerField) return inputRef.current?.blur();
    return scheduleInputFocus(inputRef);
  }, [pickerField, draft]);

  function insertSuggestion(name: string): void {
    if (!marker) return;
    const completion = completeMarker(draft.text, marker, name);
    setDraft(setDraftText(draft, completion.text));
    moveCaret(completion.caretIndex);
  }

  function submitText(): void {
    if (suggestions?.defaultMatch) insertSuggestion(suggestions.defaultMatch.name);
    else if (saveDraft('sheet')) resetCaret();
  }

  function saveAndClose(): void {
    // After Enter has saved the last task, Save on the empty field only ends the series.
    const isFinished = confirmation && !draft.text.trim();
    if (isFinished || saveDraft('snackbar')) onClose();
    else inputRef.current?.focus();
  }

  return (
    <Sheet
      visible
      title={t('quickAdd.title')}
      onClose={onClose}
      contentStyle={styles.content}
      header={<QuickAddHeader confirmation={confirmation} onUndo={undoSave} />}
      footer={
        <>
          {suggestions && (
            <SuggestionRow {...suggestions} markerType={marker.type} onSelect={insertSuggestion} />
          )}
          <QuickAddToolbar onOpenPicker={setPickerField} onSave={saveAndClose} />
        </>
      }
    >
      <HighlightedInput
        {...selectionProps}
        ref={inputRef}
        autoFocus
        aria-label={t('quickAdd.field')}
        placeholder={t(values.isHabit ? 'quickAdd.habitPlaceholder' : 'quickAdd.placeholder')}
        autoComplete="off"
        enterKeyHint="done"
        text={draft.text}
        tokens={tokens}
        onChangeText={(text) => setDraft(setDraftText(draft, text))}
        onSubmit={submitText}
      />
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {t(`quickAdd.error.${error}`)}
        </Text>
      )}
      {tasks.some(({ title }) => title.length > LIMITS.titleLength) && (
        <Text variant="caption" color="textSecondary">
          {t('quickAdd.titleOverflow', { count: LIMITS.titleLength })}
        </Text>
      )}
      <DraftChips draft={draft} values={values} onChange={setDraft} onOpenPicker={setPickerField} />
      {isMultiline && <DraftLinesPreview draft={draft} tasks={tasks} onChange={setDraft} />}
      {pickerField && (
        <DraftPicker
          field={pickerField}
          values={values}
          onPick={(pickedValues) => setDraft(pickDraftValues(getContext(), draft, pickedValues))}
          onClose={() => setPickerField(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingBottom: 0 } });
