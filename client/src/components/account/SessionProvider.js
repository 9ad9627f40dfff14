export function SessionProvider({ children }) {
  return children;
}
