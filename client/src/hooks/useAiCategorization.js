export function useAiCategorization() {
  return () => {};
}
