/** Names where added items go: "Weekly shop", or "Weekly shop · Aldi" under that store's chip. */
export function formatTargetName({ name, selectedStore }) {
  return selectedStore ? `${name} · ${selectedStore}` : name;
}
