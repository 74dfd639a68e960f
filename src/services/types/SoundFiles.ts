/** The picker's temporary copy of a file. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Imported audio. A `fileUri` is relative to the app's document folder. */
export interface SoundFiles {
  /** Null when the sleeper cancels. */
  pick(): Promise<PickedFile | null>;
  readBytes(file: PickedFile): Promise<Uint8Array>;
  /** Moves the copy into the document folder and resolves to its `fileUri`. */
  keep(file: PickedFile, fileName: string): Promise<string>;
  discard(file: PickedFile): Promise<void>;
  /** Removes the copies that the picker made for a run of the app that was killed. */
  discardAll(): Promise<void>;
  /** A URI that the speaker can play, or null if the file is gone. */
  locate(fileUri: string): Promise<string | null>;
  /** The `fileUri` of every kept file. */
  list(): Promise<string[]>;
  /** Does nothing if the file is already gone. */
  remove(fileUri: string): Promise<void>;
  readBase64(fileUri: string): Promise<string>;
  /** Resolves to the new file's `fileUri`. */
  writeBase64(fileName: string, content: string): Promise<string>;
}
