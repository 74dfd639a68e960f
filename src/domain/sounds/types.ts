export interface Sound {
  id: string;
  name: string;
  kind: 'bundled' | 'imported';
  /** An imported file's path, relative to the document folder, which iOS moves on updates. */
  fileUri: string;
  durationSec: number;
}
