import { createContext, type ReactNode } from 'react';

export type SnackbarOptions = {
  message: string;
  /** Shown below the message. It renders outside the calling screen, so it has no route context. */
  detail?: ReactNode;
  actionLabel?: string;
  onAction?: () => void;
  durationMs?: number;
};

export type ActiveSnackbar = SnackbarOptions & { id: number; onHide: () => void };

export const ActiveSnackbarContext = createContext<ActiveSnackbar | null>(null);

/** Raises snackbars by `offset` until the returned function is called. */
export const SnackbarOffsetContext = createContext<((offset: number) => () => void) | null>(null);
