import { useTranslation } from 'react-i18next';
import { Button } from '../common/controls/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { AiEntryLayout } from './AiEntryLayout.js';
import { AiRequestNotice } from './AiRequestNotice.js';

function getMessageKey({ status, openSettings }) {
  if (status !== 'denied') {
    return 'voice.requestMessage';
  }
  return openSettings ? 'voice.deniedMessage' : 'voice.browserDeniedMessage';
}

/** Explains why the microphone is needed, before the system prompt and after a denial. */
export function MicrophonePermission({ permission, request, onAllow, onTypeInstead }) {
  const { t } = useTranslation('ai');
  const isDenied = permission.status === 'denied';
  const needsSettings = !permission.canAskAgain && Boolean(permission.openSettings);

  const footer = (
    <>
      {needsSettings ? (
        <Button
          label={t('openSettings')}
          icon="settings-outline"
          onPress={permission.openSettings}
        />
      ) : (
        <Button
          label={t(permission.canAskAgain ? 'voice.allow' : 'common:retry')}
          isDisabled={!request.isOnline}
          onPress={onAllow}
        />
      )}
      <Button label={t('voice.typeInstead')} variant="text" onPress={onTypeInstead} />
    </>
  );

  return (
    <AiEntryLayout title={t('voice.title')} footer={footer}>
      <AiRequestNotice request={request} />
      <EmptyState
        emojis={isDenied ? ['🎙️', '🥛', '🔒'] : ['🎙️', '🥛', '🍌']}
        title={t(isDenied ? 'voice.deniedTitle' : 'voice.requestTitle')}
        message={t(getMessageKey(permission))}
      />
    </AiEntryLayout>
  );
}
