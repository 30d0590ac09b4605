/**
 * UTF-8 files private to the app. Paths are relative and separated by `/`.
 * Operations take effect in call order, and reject on an I/O error.
 */
export interface FileStore {
  /** Resolves to undefined if `path` does not exist. */
  read(path: string): Promise<string | undefined>;
  /**
   * Creates parent directories, and resolves once `content` is on disk. After
   * an interruption, `path` has either its old or its new content.
   */
  write(path: string, content: string): Promise<void>;
  /** Resolves to sorted file names; empty if `directory` does not exist. */
  list(directory: string): Promise<string[]>;
  /** Does nothing if `path` does not exist. */
  remove(path: string): Promise<void>;
  /** Recursive. Does nothing if `directory` does not exist. */
  removeDirectory(directory: string): Promise<void>;
}
