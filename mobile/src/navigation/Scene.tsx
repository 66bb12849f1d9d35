import type { ReactNode } from 'react';

export type SceneProps = { isVisible: boolean; children: ReactNode };

/** On iOS and Android the navigators hide a covered screen, and it keeps its layout. */
export function Scene({ children }: SceneProps): ReactNode {
  return children;
}
