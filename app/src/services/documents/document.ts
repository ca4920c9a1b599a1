/** It is read only on request, so that one past a limit never fills the memory. */
export interface PickedDocument {
  name: string;
  /** Some of Android's file providers don't tell. */
  sizeBytes: number | null;
  read(): Promise<Uint8Array>;
}
