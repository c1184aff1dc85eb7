export interface PickedFile {
  name: string;
  /** As the device reports them, where it does. */
  type?: string;
  size?: number;
  /** What this platform's FormData takes. The file is read only as it is sent. */
  part: Blob;
}
