export type PickedFile = {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
};

export type TextFile = { name: string; mimeType: string; text: string };

export type Files = {
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  saveFile: (file: TextFile) => Promise<void>;
};
