import { COLORS, RADIUS, SPACING } from '@tallybag/client/src/constants/theme.js';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

/** A tab on the screen's left edge that opens the dev actions. It is outside the app's tree. */
export function DevControls({ actions }) {
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('Development controls');

  async function runAction({ label, run }) {
    setStatus(`${label}…`);
    try {
      await run();
      setStatus(`${label}: done`);
    } catch (error) {
      setStatus(`${label}: ${error.message}`);
    }
  }

  return (
    <View style={styles.container}>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.actions}>
          <Text style={styles.status}>{status}</Text>
          {Object.values(actions)
            .filter(({ label }) => label)
            .map((action) => (
              <Pressable
                key={action.label}
                role="button"
                onPress={() => runAction(action)}
                style={styles.action}
              >
                <Text style={styles.text}>{action.label}</Text>
              </Pressable>
            ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Development controls"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.text}>{isOpen ? '‹' : '›'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '15%',
    bottom: '15%',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: { width: 260, maxHeight: '100%', backgroundColor: COLORS.dark.surface },
  actions: { gap: SPACING.xs, padding: SPACING.md },
  action: {
    padding: SPACING.md,
    borderRadius: SPACING.sm,
    backgroundColor: COLORS.dark.surfaceVariant,
  },
  tab: {
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    backgroundColor: COLORS.light.ai,
  },
  status: { color: COLORS.dark.textSecondary, paddingBottom: SPACING.sm },
  text: { color: COLORS.dark.text },
});
