import { useTranslation } from 'react-i18next';
import { AiEntryLayout } from '../../components/ai/AiEntryLayout.js';
import { AiRequestButtons } from '../../components/ai/AiRequestButtons.js';
import { AiRequestNotice } from '../../components/ai/AiRequestNotice.js';
import { MicrophonePermission } from '../../components/ai/MicrophonePermission.js';
import { NewListTypeChips } from '../../components/ai/NewListTypeChips.js';
import { RecordingControls } from '../../components/ai/RecordingControls.js';
import { TranscriptCard } from '../../components/ai/TranscriptCard.js';
import { Button } from '../../components/common/controls/Button.js';
import { useVoiceEntry } from '../../hooks/ai/useVoiceEntry.js';

const STOP_NOTICES = {
  interrupted: { tone: 'warning', icon: 'pause-circle-outline' },
  unavailable: { tone: 'error', icon: 'mic-off-outline' },
};

export function VoiceAddScreen({ navigation, route }) {
  const { t } = useTranslation('ai');
  const voice = useVoiceEntry();
  const { request, permission, recording, isRecording, hasSpeech } = voice;
  const { stopReason } = recording;

  if (permission.status === null) {
    return <AiEntryLayout title={t('voice.title')} />;
  }
  if (permission.status !== 'granted' && !isRecording && !hasSpeech) {
    return (
      <MicrophonePermission
        permission={permission}
        request={request}
        onAllow={voice.startRecording}
        onTypeInstead={() => navigation.replace('ImportText', route.params)}
      />
    );
  }

  const stopNotice = STOP_NOTICES[stopReason] && {
    ...STOP_NOTICES[stopReason],
    title: t(`voice.${stopReason}Title`),
    message: t(`voice.${stopReason}Message`),
  };

  return (
    <AiEntryLayout
      title={t('voice.title')}
      hasInput={hasSpeech}
      footer={<VoiceActions {...voice} />}
    >
      <NewListTypeChips request={request} />
      <AiRequestNotice request={request} fallbackNotice={request.isPending ? null : stopNotice} />
      <TranscriptCard recording={recording} onClear={voice.clearRecording} />
    </AiEntryLayout>
  );
}

function VoiceActions({ request, recording, isRecording, hasSpeech, startRecording, buildList }) {
  const { t } = useTranslation('ai');
  const canStart = request.isOnline && recording.stopReason !== 'limit';
  const canSubmit = !isRecording && hasSpeech && request.failureCode !== 'nothing_recognised';

  if (!canSubmit && !request.isPending) {
    return (
      <RecordingControls
        recording={recording}
        canStart={canStart}
        onStart={startRecording}
        onStop={buildList}
      />
    );
  }
  return (
    <AiRequestButtons request={request} onSubmit={buildList}>
      {canStart && (
        <Button label={t('voice.continue')} icon="mic" variant="text" onPress={startRecording} />
      )}
    </AiRequestButtons>
  );
}
