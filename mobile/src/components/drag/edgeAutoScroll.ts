const EDGE_SIZE = 48;
const MAX_SPEED_PER_MS = 0.7;
/** A pointer that only crosses an edge on its way to a target must not scroll. */
const START_DELAY_MS = 250;
const MAX_FRAME_MS = 50;

export type EdgeAutoScroll = {
  /** Takes the pointer's position and the viewport's bounds on the scroll axis. */
  updatePointer: (position: number, viewportStart: number, viewportEnd: number) => void;
  stopScrolling: () => void;
};

/** Returns points per millisecond: negative near the start, positive near the end, otherwise 0. */
function getEdgeSpeed(position: number, viewportStart: number, viewportEnd: number): number {
  const startDepth = Math.max(0, viewportStart + EDGE_SIZE - position);
  const endDepth = Math.max(0, position - (viewportEnd - EDGE_SIZE));
  return Math.max(-1, Math.min(1, (endDepth - startDepth) / EDGE_SIZE)) * MAX_SPEED_PER_MS;
}

/** Calls `scrollBy` on every frame while the pointer rests near or beyond an edge of the viewport. */
export function createEdgeAutoScroll(scrollBy: (distance: number) => void): EdgeAutoScroll {
  let speed = 0;
  let frameId: number | null = null;

  function scheduleFrame(startMs?: number, previousMs?: number): void {
    frameId = requestAnimationFrame((timeMs) => {
      scheduleFrame(startMs ?? timeMs, timeMs);
      if (timeMs - (startMs ?? timeMs) < START_DELAY_MS) return;
      scrollBy(speed * Math.min(timeMs - (previousMs ?? timeMs), MAX_FRAME_MS));
    });
  }

  function stopScrolling(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
  }

  return {
    updatePointer(position, viewportStart, viewportEnd) {
      speed = getEdgeSpeed(position, viewportStart, viewportEnd);
      if (speed === 0) stopScrolling();
      else if (frameId === null) scheduleFrame();
    },
    stopScrolling,
  };
}
