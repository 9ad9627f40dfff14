function isControl({ type, props }) {
  // Pressable gives its host view an `onClick` handler.
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    (type === 'TextInput' || Boolean(props.onClick))
  );
}

function isLabelled({ type, props }) {
  const hasRole = type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns a description of each control under `root` that lacks a role or a label. */
export function findUnlabelledControls(root) {
  return root
    .findAll((node) => isControl(node) && !isLabelled(node))
    .map(({ type, props }) => `${type} with props ${Object.keys(props).join(', ')}`);
}
