import { LIMITS } from '@tallybag/common';

export function createAiApi(sendRequest) {
  function postInput(url, data, contentType, options = {}) {
    const { signal, listType, locale, currency, now, includeSkipped } = options;
    return sendRequest({
      method: 'POST',
      url,
      data,
      headers: { 'Content-Type': contentType },
      params: { listType, locale, currency, now, includeSkipped },
      timeout: LIMITS.aiTimeoutMs,
      signal,
    });
  }

  return {
    parseText: (text, options) =>
      postInput('/ai/parse-text', { text }, 'application/json', options),
    categorize: (names, options) =>
      postInput('/ai/categorize', { names }, 'application/json', options),
    parsePhoto: (jpegBuffer, options) =>
      postInput('/ai/parse-photo', jpegBuffer, 'image/jpeg', options),
    parseReceipt: (jpegBuffer, options) =>
      postInput('/ai/parse-receipt', jpegBuffer, 'image/jpeg', options),
    parseVoice: (wavBuffer, options) =>
      postInput('/ai/parse-voice', wavBuffer, 'audio/wav', options),
  };
}
