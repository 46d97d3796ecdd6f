export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock milliseconds since the Unix epoch. The user can change it. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Ignores clock changes, but stops during device sleep. */
  getMonotonicTime(): number;
}

export interface RandomSource {
  createUuid(): string;
}

/** Android never reports `inactive`, and reports `background` for every activity pause. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

export interface Connectivity {
  /** Reports that the device joined or left a network, not whether the API is reachable. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Linking {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}
