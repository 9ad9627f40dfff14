export function ListAccessNotice() {
  return null;
}
