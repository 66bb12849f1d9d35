/** A request from outside the app. Widgets and app icon actions arrive as links. */
export type ExternalEntry = { kind: 'link'; url: string } | { kind: 'share'; text: string };

/** Must be called once, at module scope. It also reports the entry that launched the app. */
export type ListenForEntries = (onEntry: (entry: ExternalEntry) => void) => void;
