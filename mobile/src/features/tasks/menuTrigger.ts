import type { MouseEvent } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';
import type { TouchableProps } from '../../components/Touchable';
import { t } from '../../i18n';
import { playHaptic } from '../../theme';

const LONG_PRESS_MS = 400;

type MenuTriggerProps = TouchableProps & { onContextMenu: (event: MouseEvent) => void };

/** A browser ends a touch with a click on whatever is then under the finger: the open menu. */
function suppressReleaseClick({ nativeEvent }: GestureResponderEvent): void {
  if (Platform.OS !== 'web' || !('type' in nativeEvent) || nativeEvent.type !== 'touchstart')
    return;
  const controller = new AbortController();
  function finishTouch(event: TouchEvent): void {
    if (event.cancelable) event.preventDefault();
    controller.abort();
  }
  const options = { capture: true, signal: controller.signal };
  document.addEventListener('touchend', finishTouch, options);
  document.addEventListener('touchcancel', finishTouch, options);
}

/** Returns `Touchable` props that open a menu by long press, right click, menu key or screen reader. */
export function getMenuTriggerProps(openMenu: () => void): MenuTriggerProps {
  return {
    delayLongPress: LONG_PRESS_MS,
    onLongPress(event) {
      suppressReleaseClick(event);
      playHaptic('medium');
      openMenu();
    },
    onContextMenu(event) {
      event.preventDefault();
      openMenu();
    },
    accessibilityActions: [{ name: 'menu', label: t('common.moreActions') }],
    onAccessibilityAction: openMenu,
  };
}
