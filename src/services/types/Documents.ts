export interface PickedDocument {
  sizeBytes: number;
  readText(): Promise<string>;
  /** Removes the picker's temporary copy. */
  discard(): Promise<void>;
}

export interface NewDocument {
  name: string;
  mimeType: string;
  text: string;
}

/** Files in a place that the sleeper picks: backups and exports. */
export interface Documents {
  /** Null when the sleeper cancels. */
  pick(): Promise<PickedDocument | null>;
  /** False when the sleeper cancels. */
  save(document: NewDocument): Promise<boolean>;
}
