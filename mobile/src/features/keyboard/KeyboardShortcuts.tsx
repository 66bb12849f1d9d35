import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { tinykeys } from 'tinykeys';
import { useHasOpenModal } from '../../components/modalStack';
import { useDeviceValue } from '../../store/hooks';
import { CHARACTER_SHORTCUTS_ENABLED, SHORTCUTS, type Shortcut } from './shortcuts';
import { ShortcutsSheet } from './ShortcutsSheet';
import { getFocusedTaskId } from './taskRows';
import { useShortcutCommands } from './useShortcutCommands';

function isTextInputEvent({ target, isComposing }: KeyboardEvent): boolean {
  return isComposing || (target instanceof Element && target.matches('input, textarea, select'));
}

function isCharacterKey({ key, ctrlKey, metaKey }: KeyboardEvent): boolean {
  return key.length === 1 && !ctrlKey && !metaKey;
}

/** For the browser only: React Native reports no hardware key outside a text field. */
export function KeyboardShortcuts(): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [areCharactersEnabled] = useDeviceValue(CHARACTER_SHORTCUTS_ENABLED);
  const hasOpenModal = useHasOpenModal();
  const commands = useShortcutCommands(() => setIsSheetVisible(true));

  const runShortcut = useEffectEvent(
    ({ command, isRepeatable }: Shortcut, event: KeyboardEvent) => {
      if (hasOpenModal || event.defaultPrevented || isTextInputEvent(event)) return;
      if (!areCharactersEnabled && isCharacterKey(event)) return;
      // Outside a row, the arrow keys scroll.
      if (event.key.startsWith('Arrow') && !getFocusedTaskId()) return;
      event.preventDefault();
      if (isRepeatable || !event.repeat) commands[command]();
    },
  );

  useEffect(() => {
    const handlers = SHORTCUTS.flatMap((shortcut) =>
      shortcut.bindings.map(
        (binding) => [binding, (event: KeyboardEvent) => runShortcut(shortcut, event)] as const,
      ),
    );
    return tinykeys(window, Object.fromEntries(handlers));
  }, []);

  return isSheetVisible && <ShortcutsSheet onClose={() => setIsSheetVisible(false)} />;
}
