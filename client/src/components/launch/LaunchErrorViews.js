import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Background } from '../common/layout/Background.js';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { AppThemeProvider } from './AppThemeProvider.js';

function ErrorView({ emoji, title, message, actionLabel, onAction }) {
  return (
    <AppThemeProvider>
      <Background>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState emojis={[emoji]} title={title} message={message}>
            <Button label={actionLabel} icon="refresh" onPress={() => onAction()} />
          </EmptyState>
        </ScrollView>
      </Background>
    </AppThemeProvider>
  );
}

export function DatabaseErrorView({ onRetry }) {
  const { t } = useTranslation();
  // In a browser another tab holds the file, and the SQLite worker recovers only on reload.
  const recovery =
    Platform.OS === 'web'
      ? {
          message: t('launch.browserMessage'),
          actionLabel: t('launch.reload'),
          onAction: () => window.location.reload(),
        }
      : { message: t('launch.databaseMessage'), actionLabel: t('retry'), onAction: onRetry };
  return <ErrorView emoji="💾" title={t('launch.databaseTitle')} {...recovery} />;
}

export function UnexpectedErrorView({ onRestart }) {
  const { t } = useTranslation();
  return (
    <ErrorView
      emoji="⚠️"
      title={t('launch.unexpectedTitle')}
      message={t('launch.unexpectedMessage')}
      actionLabel={t('launch.restart')}
      onAction={onRestart}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
