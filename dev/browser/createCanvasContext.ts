export function createCanvasContext(
  width: number,
  height: number,
  settings?: CanvasRenderingContext2DSettings,
): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
    settings,
  );
  if (!context) throw new Error(`no 2D context exists for a ${width} × ${height} canvas`);
  return context;
}
