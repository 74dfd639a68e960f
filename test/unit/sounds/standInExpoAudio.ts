/**
 * expo-audio's player as its Kotlin, Swift and web sources describe it, on the test's timers.
 * It shows that the app handles what they say can happen, not that a phone agrees.
 */
export type System = 'android' | 'ios' | 'web';

type Source = string | { uri: string };

const LOAD_MS = 100;
const TICK_MS = 50;

export const audio = {
  system: 'android' as System,
  /** Lengths in seconds by URI, 0 for one that is unknown. Any other URI fails to load. */
  files: new Map<string, number | 'neverLoads'>(),
  loadMs: LOAD_MS,
  /** A call holds the audio focus, or the browser blocks autoplay. */
  refusing: false,
  mode: {} as Record<string, unknown>,
  modeFailures: 0,
  creationFails: false,
  /** Those not yet released. */
  players: new Set<StandInPlayer>(),

  reset(system: System) {
    Object.assign(audio, {
      system,
      loadMs: LOAD_MS,
      refusing: false,
      mode: {},
      modeFailures: 0,
      creationFails: false,
    });
    audio.files.clear();
    audio.players.clear();
  },
  /** The volumes that come out of a phone whose silent switch is on. */
  heard() {
    if (audio.system === 'ios' && !audio.mode.playsInSilentMode) return [];
    return [...audio.players].filter((player) => player.moving).map(({ level }) => level);
  },
};

class StandInPlayer {
  loop = false;
  level = 1;
  private started = false;
  private loaded = false;
  private jammed = false;
  private positionMs = 0;
  private seconds = 0;
  private listeners = new Set<(status: object) => void>();
  private timers: ReturnType<typeof setTimeout>[];

  constructor(readonly source: Source) {
    this.timers = [
      setTimeout(() => this.load(), audio.loadMs),
      setInterval(() => this.tick(), TICK_MS),
    ];
  }

  get moving() {
    return this.started && this.loaded && !this.jammed;
  }
  get playing() {
    return this.ifHeld(audio.system === 'web' ? this.started : this.moving);
  }
  get isLoaded() {
    return this.ifHeld(this.loaded);
  }
  get currentTime() {
    return this.ifHeld(this.positionMs / 1000);
  }
  get duration() {
    return this.ifHeld(this.seconds);
  }
  set volume(level: number) {
    this.level = this.ifHeld(level);
  }

  addListener(_event: 'playbackStatusUpdate', listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  play() {
    this.started = this.ifHeld(!audio.refusing);
    if (audio.refusing && audio.system === 'web') {
      void Promise.resolve().then(() => this.emit({ isLoaded: true, error: 'No gesture yet' }));
    }
  }
  /** Also what the system does on lost focus or unplugged headphones. */
  pause() {
    this.started = this.ifHeld(false);
  }
  release() {
    this.timers.forEach(clearTimeout);
    audio.players.delete(this);
  }

  /** The Swift does not observe a failure to play to the end. */
  failMidway() {
    if (audio.system === 'ios') this.jammed = true;
    else this.fail();
  }

  private ifHeld<Value>(value: Value) {
    if (!audio.players.has(this)) throw new Error('The player was used after its release');
    return value;
  }
  private emit(changes: object = {}) {
    const status = {
      isLoaded: this.loaded,
      duration: this.seconds,
      didJustFinish: false,
      error: null,
    };
    this.listeners.forEach((listener) => listener({ ...status, ...changes }));
  }
  private fail() {
    this.loaded = this.started = false;
    this.emit({ error: 'Source error' });
  }
  private load() {
    this.emit();
    const length = typeof this.source === 'string' ? 4 : audio.files.get(this.source.uri);
    if (length === 'neverLoads') return;
    if (length === undefined) return this.fail();
    this.loaded = true;
    this.seconds = length;
    this.emit();
  }
  private tick() {
    if (!this.moving) return;
    this.positionMs += TICK_MS;
    if (this.positionMs < this.seconds * 1000) return;
    if (this.loop) this.positionMs = 0;
    else {
      this.started = false;
      this.emit({ didJustFinish: true });
    }
  }
}

export function createAudioPlayer(source: Source) {
  if (audio.creationFails) throw new Error('The player could not be created');
  const player = new StandInPlayer(source);
  audio.players.add(player);
  return player;
}

export async function setAudioModeAsync(mode: Record<string, unknown>) {
  if (audio.modeFailures-- > 0) throw new Error('The audio session refused its category');
  audio.mode = mode;
}
