import { LIMITS } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useServices } from '../common/useServices.js';
import { useAiRequest } from './useAiRequest.js';

function appendLines(text, addedText) {
  return text.trim() ? `${text.trimEnd()}\n${addedText}` : addedText;
}

export function useTextImport() {
  const { t } = useTranslation('ai');
  const { apiClient, clipboard } = useServices();
  const request = useAiRequest('import');
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const excessLength = Math.max(0, text.length - LIMITS.importTextLength);

  function changeText(update) {
    request.reset();
    setText(update);
  }

  function appendText(addedText) {
    changeText((currentText) => appendLines(currentText, addedText));
  }

  async function pasteText() {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim()) {
      appendText(clipboardText);
    } else {
      showErrorToast(t('import.pasteFailed'));
    }
  }

  function clearText() {
    changeText('');
    showToast({
      message: t('import.cleared'),
      action: { label: t('common:undo'), onPress: () => appendText(text) },
    });
  }

  function buildList() {
    Keyboard.dismiss();
    request.submit({
      inputChars: text.length,
      fetchEntries: (options) => apiClient.ai.parseText(text, options),
    });
  }

  return {
    request,
    text,
    hasText,
    excessLength,
    changeText,
    pasteText,
    clearText,
    buildList,
  };
}
