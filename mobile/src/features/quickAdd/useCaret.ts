import { useState } from 'react';
import type { TextInputProps } from '../../components/TextInput';

type Caret = {
  caretIndex: number;
  moveCaret: (caretIndex: number) => void;
  selectionProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChange'>;
};

/**
 * Tracks the caret of an input. The selection is controlled only from `moveCaret` until the next
 * input event, because a permanently controlled selection lags behind fast typing.
 */
export function useCaret(initialIndex: number): Caret {
  const [caretIndex, setCaretIndex] = useState(initialIndex);
  const [selection, setSelection] = useState<TextInputProps['selection']>({
    start: initialIndex,
    end: initialIndex,
  });

  return {
    caretIndex,
    moveCaret(index) {
      setCaretIndex(index);
      setSelection({ start: index, end: index });
    },
    selectionProps: {
      selection,
      onChange: () => setSelection(undefined),
      onSelectionChange({ nativeEvent }) {
        setCaretIndex(nativeEvent.selection.end);
        setSelection(undefined);
      },
    },
  };
}
