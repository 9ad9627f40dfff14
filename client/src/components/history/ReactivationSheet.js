export function ReactivationSheet() {
  return null;
}
