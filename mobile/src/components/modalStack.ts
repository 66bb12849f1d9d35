import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { Platform } from 'react-native';
import { createEmitter } from '../services/emitter';

/** The ids of a modal's enclosing modals, followed by its own id. */
type ModalPath = readonly string[];

export const ModalPathContext = createContext<ModalPath>([]);

const openPaths: ModalPath[] = [];
const emitter = createEmitter();
/** iOS only: the presented modals, and those whose dismissal started less than a frame ago. */
const presentedIds = new Set<string>();
const dismissingIds = new Set<string>();

function scheduleDismissalEnd(id: string): void {
  requestAnimationFrame(() => {
    dismissingIds.delete(id);
    emitter.emitEvent();
  });
}

function registerModal(id: string, path: ModalPath): () => void {
  // Effects run child first, so a nested modal that mounts with its parent is already registered.
  const childIndex = openPaths.findIndex((openPath) => openPath.includes(id));
  openPaths.splice(childIndex === -1 ? openPaths.length : childIndex, 0, path);
  dismissingIds.forEach(scheduleDismissalEnd);
  emitter.emitEvent();
  return () => {
    openPaths.splice(openPaths.indexOf(path), 1);
    emitter.emitEvent();
  };
}

function registerPresentation(id: string): () => void {
  presentedIds.add(id);
  return () => {
    presentedIds.delete(id);
    dismissingIds.add(id);
    scheduleDismissalEnd(id);
  };
}

/**
 * An iOS view controller presents one modal at a time and ignores further requests. Only the top
 * modal and its ancestors are presented there, and only after every other modal is dismissed.
 */
function canPresentModal(id: string): boolean {
  if (Platform.OS !== 'ios') return true;
  const topPath = openPaths.at(-1) ?? [];
  if (!topPath.includes(id)) return false;
  if (presentedIds.has(id)) return true;
  return dismissingIds.size === 0 && [...presentedIds].every((other) => topPath.includes(other));
}

/** Keeps the calling component on the modal stack while it is mounted. */
export function useModalLayer(): { path: ModalPath; isTop: boolean; isPresented: boolean } {
  const id = useId();
  const parentPath = useContext(ModalPathContext);
  const path = useMemo(() => [...parentPath, id], [parentPath, id]);
  const isTop = useSyncExternalStore(emitter.subscribe, () => openPaths.at(-1) === path);
  const isPresented = useSyncExternalStore(emitter.subscribe, () => canPresentModal(id));

  useLayoutEffect(() => registerModal(id, path), [id, path]);
  useLayoutEffect(
    () => (isPresented && Platform.OS === 'ios' ? registerPresentation(id) : undefined),
    [id, isPresented],
  );

  return { path, isTop, isPresented };
}

/** Returns whether any sheet or dialog is open. */
export function useHasOpenModal(): boolean {
  return useSyncExternalStore(emitter.subscribe, () => openPaths.length > 0);
}
