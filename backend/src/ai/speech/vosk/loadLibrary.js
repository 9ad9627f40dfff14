import { createRequire } from 'node:module';

// The vosk package's own binding crashes in a second worker thread, so its library is called
// through koffi. Both packages are optional dependencies, and are loaded only here.
const LIBRARY_PATHS = {
  'linux-x64': 'vosk/lib/linux-x86_64/libvosk.so',
  'darwin-x64': 'vosk/lib/osx-universal/libvosk.dylib',
  'darwin-arm64': 'vosk/lib/osx-universal/libvosk.dylib',
  'win32-x64': 'vosk/lib/win-x86_64/libvosk.dll',
};
const ERROR_LOG_LEVEL = -2;

const require = createRequire(import.meta.url);

/** Returns the functions of vosk_api.h. Throws if the library is not available on this platform. */
export function loadLibrary() {
  const platform = `${process.platform}-${process.arch}`;
  if (!LIBRARY_PATHS[platform]) {
    throw new Error(`Vosk has no library for ${platform}`);
  }
  const library = require('koffi').load(require.resolve(LIBRARY_PATHS[platform]));
  library.func('void vosk_set_log_level(int)')(ERROR_LOG_LEVEL);
  return {
    createModel: library.func('void *vosk_model_new(const char *)'),
    findWord: library.func('int vosk_model_find_word(void *, const char *)'),
    createRecognizer: library.func('void *vosk_recognizer_new(void *, float)'),
    createGrammarRecognizer: library.func(
      'void *vosk_recognizer_new_grm(void *, float, const char *)',
    ),
    setWords: library.func('void vosk_recognizer_set_words(void *, int)'),
    acceptWaveform: library.func('int vosk_recognizer_accept_waveform_f(void *, float *, int)'),
    getFinalResult: library.func('const char *vosk_recognizer_final_result(void *)'),
  };
}
