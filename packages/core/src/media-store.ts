/** Remote storage for flight photos and certificate PDFs. */
export interface MediaStore {
  /** Uploads the file at `localUri` and returns its remote URL. */
  put(localUri: string): Promise<string>;
  /** Returns the content of the file at `url`. */
  get(url: string): Promise<Uint8Array>;
  /** Also resolves if there is no file at `url`. */
  remove(url: string): Promise<void>;
}
