export function BabyRoot(): null {
  return null;
}
