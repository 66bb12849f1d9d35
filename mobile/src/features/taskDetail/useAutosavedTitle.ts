import { LIMITS } from '@nowlane/core';
import { useEffect, useEffectEvent, useState } from 'react';

const SAVE_DELAY_MS = 500;

type TitleDraft = { text: string; initialText: string; isSaved: boolean };

type AutosavedTitle = {
  text: string;
  changeText: (text: string) => void;
  finishEditing: () => void;
};

/**
 * Holds a title while it is typed, so that a pull cannot replace it, and saves it after a pause, on
 * `finishEditing` and on unmount. A title that ends up blank reverts to the one before the edit.
 */
export function useAutosavedTitle(
  title: string,
  saveTitle: (text: string) => void,
): AutosavedTitle {
  const [draft, setDraft] = useState<TitleDraft | null>(null);

  function saveDraft(): void {
    if (draft && !draft.isSaved) saveTitle(draft.text.trim() || draft.initialText);
  }
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    // Saving moves overflow to the notes, so a long title is saved only once, at the end.
    if (!draft?.text.trim() || draft.isSaved || draft.text.length > LIMITS.titleLength) return;
    const timeout = setTimeout(() => {
      saveLatestDraft();
      setDraft((current) => (current === draft ? { ...draft, isSaved: true } : current));
    }, SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [draft]);

  useEffect(() => () => saveLatestDraft(), []);

  return {
    text: draft?.text ?? title,
    changeText: (text) =>
      setDraft({
        text: text.replace(/[\r\n]+/g, ' '),
        initialText: draft?.initialText ?? title,
        isSaved: false,
      }),
    finishEditing() {
      saveDraft();
      setDraft(null);
    },
  };
}
