import { useState } from 'react';
import type { TextInputProps } from '../../components/TextInput';

type Caret = {
  caretIndex: number;
  moveCaret: (caretIndex: number) => void;
  /** Call it when the text is cleared; the selection event that follows then renders nothing. */
  resetCaret: () => void;
  selectionProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChange'>;
};

/**
 * Tracks the caret of an input, which starts at the end of the text. The selection is controlled only
 * until the next input event, because a permanently controlled selection lags behind fast typing.
 */
export function useCaret(textLength: number): Caret {
  const [caretIndex, setCaretIndex] = useState(textLength);
  const [selection, setSelection] = useState<TextInputProps['selection']>({
    start: textLength,
    end: textLength,
  });

  return {
    caretIndex,
    moveCaret(index) {
      setCaretIndex(index);
      setSelection({ start: index, end: index });
    },
    resetCaret: () => setCaretIndex(0),
    selectionProps: {
      selection: selection && selection.start <= textLength ? selection : undefined,
      onChange: () => setSelection(undefined),
      onSelectionChange({ nativeEvent }) {
        setCaretIndex(nativeEvent.selection.end);
        setSelection(undefined);
      },
    },
  };
}
