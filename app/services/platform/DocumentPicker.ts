export interface PickedDocument {
  /** A temporary copy that the caller removes. */
  path: string;
  name: string;
}

export interface DocumentPicker {
  /** Returns null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
