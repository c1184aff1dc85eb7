export interface TextFile {
  /** With its extension, and no folder. */
  name: string;
  /** A media type, such as `text/csv`. */
  type: string;
  text: string;
}
