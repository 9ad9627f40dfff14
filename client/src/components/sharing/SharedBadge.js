export function SharedBadge() {
  return null;
}
