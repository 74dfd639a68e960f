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
  /** Moves the copy into the document folder and resolves to its `fileUri`. */
  keep(file: PickedFile, fileName: string): Promise<string>;
  discard(file: PickedFile): Promise<void>;
  /** A URI that the speaker can play, or null if the file is gone. */
  locate(fileUri: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(fileUri: string): Promise<void>;
  readBase64(fileUri: string): Promise<string>;
  /** Resolves to the new file's `fileUri`. */
  writeBase64(fileName: string, content: string): Promise<string>;
}
