import { FINAL_STATE, NON_SPEECH_TOKENS, START_STATE } from '../grammar/createGrammar.js';
import { getPronunciations } from './pronunciations.js';

/** The empty phrase, and the tokens that the acoustic model's noise dictionary defines. */
const BUILT_IN_TOKENS = ['', ...NON_SPEECH_TOKENS];
const MAX_PRONUNCIATION_COUNT = 4;

/** Returns the phrase that a token of the compiled grammar represents. */
export function getTokenPhrase(token) {
  return token.replace(/#\d+$/, '').replaceAll('_', ' ');
}

/**
 * Returns `{ grammarText, dictionaryText }` in the Sphinx FSG and dictionary formats. Each
 * pronunciation of a phrase is one token, and a phrase without a pronunciation is omitted.
 */
export function compileGrammar(grammar, dictionary) {
  const states = Object.keys(grammar);
  const phonesByToken = new Map();

  function registerTokens(phrase) {
    if (BUILT_IN_TOKENS.includes(phrase)) {
      return [phrase];
    }
    const pronunciations = getPronunciations(phrase, dictionary).slice(0, MAX_PRONUNCIATION_COUNT);
    return pronunciations.map((phones, index) => {
      const token = `${phrase.replaceAll(' ', '_')}#${index}`;
      phonesByToken.set(token, phones);
      return token;
    });
  }

  const lines = [
    'FSG_BEGIN list',
    `NUM_STATES ${states.length}`,
    `START_STATE ${states.indexOf(START_STATE)}`,
    `FINAL_STATE ${states.indexOf(FINAL_STATE)}`,
  ];
  for (const [from, arcs] of Object.entries(grammar)) {
    for (const { to, phrases } of arcs) {
      const prefix = `TRANSITION ${states.indexOf(from)} ${states.indexOf(to)}`;
      for (const [phrase, probability] of phrases) {
        lines.push(...registerTokens(phrase).map((token) => `${prefix} ${probability} ${token}`));
      }
    }
  }
  lines.push('FSG_END');

  return {
    grammarText: lines.join('\n'),
    dictionaryText: [...phonesByToken].map((entry) => entry.join(' ')).join('\n'),
  };
}
