/** Encrypted storage. A key may contain only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Persistent storage for zustand, which reads a key once at start-up. A write may complete after it returns. */
export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}
