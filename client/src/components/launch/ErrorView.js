import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Background } from '../common/layout/Background.js';
import { EmptyState } from '../common/EmptyState.js';
import { AppThemeProvider } from './AppThemeProvider.js';
import { SystemBackground } from './SystemBackground.js';

/** A message that replaces the whole app. Children are its buttons. */
export function ErrorView({ emoji, title, message, children }) {
  return (
    <AppThemeProvider>
      <SystemBackground />
      <Background>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState emojis={[emoji]} title={title} message={message}>
            {children}
          </EmptyState>
        </ScrollView>
      </Background>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
