export function LostAccessNotices() {
  return null;
}
