import { createContext } from 'react';

/** The widths of the panes on each side of the main screen. Floating bars centre between them. */
export const SideInsetsContext = createContext({ left: 0, right: 0 });
