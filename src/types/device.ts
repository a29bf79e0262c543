/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  getAllKeys: () => Promise<readonly string[]>
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>
  multiRemove: (keys: readonly string[]) => Promise<void>
}

/** Neither call may block or throw. */
export type CrashReporter = {
  recordError: (error: unknown) => void
  log: (message: string) => void
}

export type Unsubscribe = () => void

/** What the stores need from the phone or browser. */
export type Device = {
  storage: KeyValueStorage
  /** Milliseconds since 1970. */
  now: () => number
  newId: () => string
  /** Runs work that the first screen does not need, once the next frame has been drawn. */
  afterFirstPaint: (work: () => void) => Unsubscribe
  /** The haptic for a warning. */
  buzz: () => void
  /** Deletes the cached copies of shared files. Throws on a file system error. */
  deleteExportedFiles: () => void
  /**
   * Asks to be the one writer of the storage, and reports each time that it is granted or lost.
   * With `takeOver`, the present writer loses it.
   */
  claimStorage: (takeOver: boolean, listener: (granted: boolean) => void) => Unsubscribe
  /** Reports true on a return to the foreground, and false on leaving it. */
  watchForeground: (listener: (inFront: boolean) => void) => Unsubscribe
}
