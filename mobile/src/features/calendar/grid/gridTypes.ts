import type { Instant, TimeSpan } from '@nowlane/core';

export type BlockVariant = 'open' | 'done' | 'preview' | 'event';

export type GridBlock = TimeSpan & {
  id: string;
  title: string;
  /** `#rrggbb`; the default is the accent colour. */
  color?: string;
  /** Shown after the time range, where it fits. */
  detail?: string;
  /** The default is `open`, the only variant that can be dragged. */
  variant?: BlockVariant;
};

export type GridDropHandlers = {
  onMove: (blockId: string, startAt: Instant) => void;
  /** Adds a handle to the lower edge of each block. */
  onResize?: (blockId: string, durationMin: number) => void;
  /** Called when a block is dropped on the footer. */
  onRemove?: (blockId: string) => void;
};
