import { LIMITS } from '@tallybag/common/core';

const PNG_FIRST_BYTE = 0x89;

function getImageType(imageBuffer) {
  return new Uint8Array(imageBuffer)[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
}

export function createAiApi(sendRequest) {
  function postInput(url, data, contentType, options = {}) {
    const { signal, listType, locale, currency, now, includeSkipped, speakerProfile } = options;
    return sendRequest({
      method: 'POST',
      url,
      data,
      headers: { 'Content-Type': contentType },
      params: { listType, locale, currency, now, includeSkipped, speakerProfile },
      timeout: LIMITS.aiTimeoutMs,
      signal,
    });
  }

  return {
    parseText: (text, options) =>
      postInput('/ai/parse-text', { text }, 'application/json', options),
    categorize: (names, options) =>
      postInput('/ai/categorize', { names }, 'application/json', options),
    parsePhoto: (imageBuffer, options) =>
      postInput('/ai/parse-photo', imageBuffer, getImageType(imageBuffer), options),
    parseReceipt: (jpegBuffer, options) =>
      postInput('/ai/parse-receipt', jpegBuffer, 'image/jpeg', options),
    parseVoice: (wavBuffer, options) =>
      postInput('/ai/parse-voice', wavBuffer, 'audio/wav', options),
  };
}
