import { parseInvitationCode } from '@tallybag/common/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/common/useServices.js';
import { Button } from '../common/controls/Button.js';
import { OpenAppButton } from '../sharing/OpenAppButton.js';
import { ErrorView } from './ErrorView.js';

const INVITATION_PATH_PATTERN = /^\/join\/([^/]+)/;
const ERROR_EMOJIS = {
  insecure_context: '🔒',
  newer_database: '✨',
  storage_blocked: '🕶️',
  storage_full: '💾',
  unknown: '💾',
};

/** An invitation works in the phone app even when this tab cannot open the database. */
function InvitationButton() {
  const { browserTab } = useServices();
  const codeText = browserTab?.getPath().match(INVITATION_PATH_PATTERN)?.[1];
  const code = codeText && parseInvitationCode(codeText);
  return code ? <OpenAppButton invitationCode={code} /> : null;
}

function OtherTabView({ onTakenOver }) {
  const { t } = useTranslation('launch');
  const { browserTab } = useServices();
  const takeover = useMutation({
    mutationFn: browserTab.takeOver,
    onSuccess: (hasLock) => hasLock && onTakenOver(),
  });
  const message = t(takeover.data === false ? 'otherTab.failedMessage' : 'otherTab.message');
  return (
    <ErrorView emoji="💻" title={t('otherTab.title')} message={message}>
      <Button
        label={t('otherTab.takeOver')}
        isLoading={takeover.isPending}
        onPress={() => takeover.mutate()}
      />
      <InvitationButton />
    </ErrorView>
  );
}

export function DatabaseErrorView({ errorCode, onRetry }) {
  const { t } = useTranslation('launch');
  const { browserTab } = useServices();
  if (errorCode === 'open_elsewhere') {
    return <OtherTabView onTakenOver={onRetry} />;
  }

  const cause = errorCode in ERROR_EMOJIS ? errorCode : 'unknown';
  const context = browserTab ? 'browser' : undefined;
  // In a browser, the SQLite worker recovers from a failure only on reload.
  const retry = browserTab?.reload ?? onRetry;
  return (
    <ErrorView
      emoji={ERROR_EMOJIS[cause]}
      title={t(`errors.${cause}.title`)}
      message={t(`errors.${cause}.message`, { context })}
    >
      {cause !== 'insecure_context' && (
        <Button label={t('retry', { context })} icon="refresh" onPress={() => retry()} />
      )}
      <InvitationButton />
    </ErrorView>
  );
}

/** The deferred components failed to load. They hold every text field, so no typed text is lost. */
export function LoadErrorView({ onRetry }) {
  const { t } = useTranslation('launch');
  const { browserTab } = useServices();
  const context = browserTab ? 'browser' : undefined;
  // After a deployment, only a reload learns the new file names.
  const retry = browserTab?.reload ?? onRetry;
  return (
    <ErrorView emoji="💻" title={t('loadFailedTitle')} message={t('loadFailedMessage')}>
      <Button label={t('retry', { context })} icon="refresh" onPress={() => retry()} />
    </ErrorView>
  );
}

export function UnexpectedErrorView({ onRestart }) {
  const { t } = useTranslation('launch');
  return (
    <ErrorView emoji="⚠️" title={t('unexpectedTitle')} message={t('unexpectedMessage')}>
      <Button label={t('restart')} icon="refresh" onPress={() => onRestart()} />
    </ErrorView>
  );
}
