export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface SecureStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** AES-GCM. Keys and sealed text are base64. */
export interface Cipher {
  newKey(): Promise<string>;
  seal(key: string, text: string): Promise<string>;
  open(key: string, sealed: string): Promise<string>;
}
