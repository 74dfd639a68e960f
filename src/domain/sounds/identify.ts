import { countFrames } from './frames';

export interface AudioKind {
  /** Also the extension that the file is kept under, which iOS picks its decoder by. */
  format: 'mp3' | 'aac' | 'm4a' | 'wav' | 'flac' | 'ogg';
  /** Given where players only guess the length from the bit rate, or cannot tell it. */
  seconds?: number;
}

const ID3_HEADER_SIZE = 10;

const hasText = (bytes: Uint8Array, at: number, text: string): boolean =>
  String.fromCharCode(...bytes.subarray(at, at + text.length)) === text;

function id3TagSize(bytes: Uint8Array): number {
  if (!hasText(bytes, 0, 'ID3')) return 0;
  const sevenBitDigits = bytes.subarray(6, ID3_HEADER_SIZE);
  return ID3_HEADER_SIZE + sevenBitDigits.reduce((size, digit) => size * 128 + digit, 0);
}

/** Photos and silent videos share M4A's container, and a silent video would play as an alarm. */
function hasSoundTrack(bytes: Uint8Array): boolean {
  const initial = 'h'.charCodeAt(0);
  for (let at = bytes.indexOf(initial); at >= 0; at = bytes.indexOf(initial, at + 1)) {
    if (hasText(bytes, at, 'hdlr') && hasText(bytes, at + 12, 'soun')) return true;
  }
  return false;
}

/** Goes by content, since downloads often have the wrong extension or none. Null if not audio. */
export function identifyAudio(file: Uint8Array): AudioKind | null {
  const tagSize = id3TagSize(file);
  const bytes = file.subarray(tagSize);
  if (hasText(bytes, 8, 'WAVE')) return { format: 'wav' };
  if (hasText(bytes, 0, 'fLaC')) return { format: 'flac' };
  if (hasText(bytes, 0, 'OggS')) return { format: 'ogg' };
  if (hasText(bytes, 4, 'ftyp')) {
    return hasText(bytes, 8, 'M4A') || hasSoundTrack(bytes) ? { format: 'm4a' } : null;
  }
  return countFrames(bytes) ?? (tagSize > 0 ? { format: 'mp3' } : null);
}
