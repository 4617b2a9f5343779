const STAR_COUNT = 30;
const STAR_PATH = 'M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1Z';
const STAR_COLOR = 'rgb(255 232 190)';
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const ROTATION_RADIANS_PER_SECOND = 0.12;
// Lengths are in the units of nursery.svg. The innermost star stays in view at the highest zoom.
const MIN_ORBIT_RADIUS = 22;
const ORBIT_SPACING = 24;
const MIN_STAR_RADIUS = 13;

/** Draws the slowly turning, twinkling stars of a night-light projector around the origin. */
export function drawProjectedStars(context: CanvasRenderingContext2D, timeSeconds: number): void {
  const star = new Path2D(STAR_PATH);
  for (let index = 0; index < STAR_COUNT; index++) {
    const starRadius = MIN_STAR_RADIUS * (1 + (index % 3) / 2);
    context.save();
    context.rotate(index * GOLDEN_ANGLE_RADIANS + timeSeconds * ROTATION_RADIANS_PER_SECOND);
    context.translate(MIN_ORBIT_RADIUS + ORBIT_SPACING * Math.sqrt(index * STAR_COUNT), 0);
    context.scale(starRadius, starRadius);
    context.globalAlpha = 0.45 + 0.25 * Math.sin(1.5 * timeSeconds + index);
    context.fillStyle = STAR_COLOR;
    context.fill(star);
    context.restore();
  }
}
