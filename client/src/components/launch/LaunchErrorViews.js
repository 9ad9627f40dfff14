import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/common/useServices.js';
import { Background } from '../common/layout/Background.js';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { AppThemeProvider } from './AppThemeProvider.js';
import { SystemBackground } from './SystemBackground.js';

function ErrorView({ emoji, title, message, actionLabel, onAction }) {
  return (
    <AppThemeProvider>
      <SystemBackground />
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
  const { t } = useTranslation('launch');
  const { reloadPage } = useServices();
  // In a browser another tab holds the file, and the SQLite worker recovers only on reload.
  const recovery = reloadPage
    ? {
        message: t('browserMessage'),
        actionLabel: t('reload'),
        onAction: reloadPage,
      }
    : { message: t('databaseMessage'), actionLabel: t('common:retry'), onAction: onRetry };
  return <ErrorView emoji="💾" title={t('databaseTitle')} {...recovery} />;
}

export function UnexpectedErrorView({ onRestart }) {
  const { t } = useTranslation('launch');
  return (
    <ErrorView
      emoji="⚠️"
      title={t('unexpectedTitle')}
      message={t('unexpectedMessage')}
      actionLabel={t('restart')}
      onAction={onRestart}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
