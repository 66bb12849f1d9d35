import type { MouseEvent } from 'react';
import type { TouchableProps } from '../../components/Touchable';
import { t } from '../../i18n';
import { playHaptic } from '../../theme';

const LONG_PRESS_MS = 400;

type MenuTriggerProps = TouchableProps & { onContextMenu: (event: MouseEvent) => void };

/** Returns `Touchable` props that open a menu by long press, right click, menu key or screen reader. */
export function getMenuTriggerProps(openMenu: () => void): MenuTriggerProps {
  return {
    delayLongPress: LONG_PRESS_MS,
    onLongPress() {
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
