/** Holds one encrypted value: the serialised session tokens. */
export interface TokenStorage {
  read(): Promise<string | undefined>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
