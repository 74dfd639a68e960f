/** MP3 and raw AAC are bare runs of frames, with no header that has to give their length. */
export interface FrameRun {
  format: 'mp3' | 'aac';
  seconds: number;
}

interface Frame extends FrameRun {
  size: number;
}

const SYNC_BYTE = 0xff;
const AAC_HEADER_SIZE = 7;
const AAC_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's two version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const MP3_VERSIONS = [
  { samples: 576, kbps: MPEG2_KBPS, sampleRates: [11025, 12000, 8000] },
  null,
  { samples: 576, kbps: MPEG2_KBPS, sampleRates: [22050, 24000, 16000] },
  { samples: 1152, kbps: MPEG1_KBPS, sampleRates: [44100, 48000, 32000] },
];
/** Any picture holds a few bytes that look like a frame, but not this many frames in a row. */
const FRAMES_TO_TRUST = 4;

function frameAt(bytes: Uint8Array, at: number): Frame | null {
  const byte = (offset: number): number => bytes[at + offset] ?? 0;
  if (byte(0) !== SYNC_BYTE) return null;

  if ((byte(1) & 0xf6) === 0xf0) {
    const sampleRate = AAC_SAMPLE_RATES[(byte(2) >> 2) & 0xf];
    const size = ((byte(3) & 3) << 11) | (byte(4) << 3) | (byte(5) >> 5);
    if (!sampleRate || size <= AAC_HEADER_SIZE) return null;
    return { format: 'aac', size, seconds: (1024 * ((byte(6) & 3) + 1)) / sampleRate };
  }

  const version = (byte(1) & 0xe6) === 0xe2 ? MP3_VERSIONS[(byte(1) >> 3) & 3] : null;
  const kbps = version?.kbps[byte(2) >> 4];
  const sampleRate = version?.sampleRates[(byte(2) >> 2) & 3];
  if (!kbps || !sampleRate) return null;
  const padding = (byte(2) >> 1) & 1;
  const size = Math.floor((version.samples * kbps * 125) / sampleRate) + padding;
  return { format: 'mp3', size, seconds: version.samples / sampleRate };
}

function startsRun(bytes: Uint8Array, at: number, length: number): boolean {
  const frame = frameAt(bytes, at);
  return frame !== null && (length === 1 || startsRun(bytes, at + frame.size, length - 1));
}

/** Adds up the frames, passing over tags and padding between them. Null if there are none. */
export function countFrames(bytes: Uint8Array): FrameRun | null {
  let total: FrameRun | null = null;
  for (let at = bytes.indexOf(SYNC_BYTE); at >= 0; at = bytes.indexOf(SYNC_BYTE, at + 1)) {
    if (!startsRun(bytes, at, FRAMES_TO_TRUST)) continue;
    for (let frame = frameAt(bytes, at); frame; frame = frameAt(bytes, at)) {
      total ??= { format: frame.format, seconds: 0 };
      total.seconds += frame.seconds;
      at += frame.size;
    }
  }
  return total;
}
