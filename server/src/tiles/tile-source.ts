export interface TileSource {
  close(): Promise<void>;
}
