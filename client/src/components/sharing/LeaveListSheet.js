export function LeaveListSheet() {
  return null;
}
