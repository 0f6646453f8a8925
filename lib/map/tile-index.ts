/** Describes the tile archive, which is a concatenation of image files. */
export interface TileIndex {
  /** Changes with the archive's content or layout. */
  version: string;
  attribution: string;
  /** Of every tile, without the dot. */
  fileExtension: string;
  tileSizePx: number;
  maxZoom: number;
  /** The `[offset, byteCount]` of each tile in the archive, by `z/x/y`. */
  ranges: Record<string, number[]>;
}
