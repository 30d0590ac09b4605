/** JPEG files private to the app. Operations reject on an I/O error. */
export interface ImageStore {
  /** Resolves to a URI that `Image` can display; undefined if the file is absent. */
  findUri(fileName: string): Promise<string | undefined>;
  /** Resolves to the file's URI. An interrupted write leaves the file absent. */
  write(fileName: string, base64Content: string): Promise<string>;
  /** Resolves to the content in base64. */
  read(fileName: string): Promise<string>;
  clear(): Promise<void>;
}
