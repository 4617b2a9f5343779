export interface SingleViewProps {
  cameraId: string;
  cameraName: string;
  onStop: () => void;
}
