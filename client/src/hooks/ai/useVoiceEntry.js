import { useFocusEffect } from '@react-navigation/native';
import { applyWordConfidences } from '@tallybag/common';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createVoiceRecorder } from '../../services/device/microphone/createVoiceRecorder.js';
import { showToast } from '../../store/useToastStore.js';
import { useServices } from '../common/useServices.js';
import { useAiOptions, useAiTarget } from './useAiOptions.js';
import { useAiRequest } from './useAiRequest.js';
import { usePermission } from './usePermission.js';

function useVoiceRecorder() {
  const { apiClient, microphone } = useServices();
  const { useCapture } = microphone;
  const startCapture = useCapture();
  const { listType: newListType } = useAiTarget();
  const readAiOptions = useAiOptions();

  async function transcribePhrase(
    wavBuffer,
    { signal, listType: requestedListType, speakerProfile },
  ) {
    const options = await readAiOptions();
    const listType = requestedListType ?? options.listType;
    const result = await apiClient.ai.parseVoice(wavBuffer, {
      ...options,
      listType,
      speakerProfile,
      signal,
    });
    return { ...result, listType };
  }

  const [recorder] = useState(() => createVoiceRecorder({ startCapture, transcribePhrase }));
  useEffect(() => {
    const controller = new AbortController();
    // The transcript follows a change of type. The recorder's `failedCount` shows a failure.
    recorder.fetchFullTranscript(controller.signal, newListType).catch(() => {});
    return () => controller.abort();
  }, [recorder, newListType]);
  useEffect(() => recorder.clear, [recorder]);
  useFocusEffect(useCallback(() => () => recorder.stop('interrupted'), [recorder]));
  return recorder;
}

export function useVoiceEntry() {
  const { t } = useTranslation('ai');
  const { apiClient, microphone } = useServices();
  const request = useAiRequest('voice');
  const permission = usePermission(microphone);
  const recorder = useVoiceRecorder();
  const recording = useStore(recorder.store);
  const hasAutoStarted = useRef(false);

  function buildList() {
    recorder.stop();
    request.submit({
      async fetchEntries(options) {
        const { signal, listType } = options;
        const { transcript, words } = await recorder.fetchFullTranscript(signal, listType);
        const entries = transcript ? await apiClient.ai.parseText(transcript, options) : [];
        return applyWordConfidences(entries, words);
      },
    });
  }

  function handleLimit() {
    showToast({ icon: 'timer-outline', message: t('voice.limitToast') });
    buildList();
  }

  async function startRecording() {
    if (permission.status === 'granted' || (await permission.request())) {
      request.reset();
      await recorder.start({ onLimit: handleLimit });
    }
  }

  function clearRecording() {
    request.reset();
    recorder.clear();
  }

  // The user tapped a microphone to open this screen, so recording starts without a second tap.
  const autoStartRecording = useEffectEvent(() => {
    if (permission.status === 'granted' && request.isOnline) {
      recorder.start({ onLimit: handleLimit });
    }
  });
  useEffect(() => {
    if (permission.status !== null && !hasAutoStarted.current) {
      hasAutoStarted.current = true;
      autoStartRecording();
    }
  }, [permission.status]);

  return {
    request,
    permission,
    recording,
    isRecording: recording.status !== 'stopped',
    hasSpeech: recording.transcript !== '' || recording.pendingCount + recording.failedCount > 0,
    startRecording,
    clearRecording,
    buildList,
  };
}
