/** `downloadable` means that the system must download its model first (Android only). */
export type ModelAvailability = 'available' | 'downloadable' | 'unavailable';

interface ModelLifecycle {
  getAvailability: () => Promise<ModelAvailability>;
  /** `onProgress` receives a fraction from 0 to 1. */
  downloadModel: (onProgress: (fraction: number) => void) => Promise<void>;
}

/** The platform's on-device model. `generateText` rejects with a `SummaryError`. */
export interface LanguageModel extends ModelLifecycle {
  /** Android's summarisation API takes no instructions and always returns three bullets. */
  generateText: (instructions: string, prompt: string, signal?: AbortSignal) => Promise<string>;
}

export interface Summariser extends ModelLifecycle {
  /** Resolves to 3 to 5 bullets. Rejects with a `SummaryError`, such as `Unavailable`. */
  summarise: (text: string, signal?: AbortSignal) => Promise<string[]>;
}
