import type { TileSize } from './TileSize';

export interface TileProps {
  size: TileSize;
  onChooseCamera: () => void;
}

export interface CameraTileProps extends TileProps {
  cameraId: string;
}
