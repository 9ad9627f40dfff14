import * as phrases from './phrases.js';
import {
  createCatalogVocabularies,
  createNounVocabularies,
  createRankedVocabulary,
  mixVocabularies,
} from './vocabulary.js';

export const SILENCE = '<sil>';
export const NOISE = '[NOISE]';
export const UNKNOWN_SPEECH = '[SPEECH]';

export const START_STATE = 'pause';
export const FINAL_STATE = 'final';

const NOISE_PROBABILITY = 1e-4;
const UNKNOWN_SPEECH_PROBABILITY = 1e-8;

/** An arc that consumes one phrase of `vocabulary`, a weighted Map or an array in rank order. */
function createArc(to, probability, vocabulary) {
  const weights = Array.isArray(vocabulary) ? createRankedVocabulary(vocabulary) : vocabulary;
  return { to, phrases: mixVocabularies([[weights, probability]]) };
}

/** An arc that consumes no audio. */
function createEmptyArc(to, probability) {
  return { to, phrases: new Map([['', probability]]) };
}

function createPauseArcs(probability) {
  return [
    createArc('pause', probability, [SILENCE]),
    createArc('noise', NOISE_PROBABILITY, [NOISE]),
    createArc('noise', UNKNOWN_SPEECH_PROBABILITY, [UNKNOWN_SPEECH]),
    createEmptyArc(FINAL_STATE, probability),
  ];
}

function createAmountArcs(probability) {
  const singleUnits = phrases.SINGULAR_UNITS.map((unit) => `a ${unit}`);
  return [
    createArc('afterNumber', probability * 0.7, phrases.NUMBERS),
    createArc('afterUnit', probability * 0.3, singleUnits),
  ];
}

function createUnitArcs(probability) {
  return [
    createArc('afterUnit', probability * 0.7, phrases.PLURAL_UNITS),
    createArc('afterUnit', probability * 0.3, phrases.SINGULAR_UNITS),
  ];
}

/**
 * Returns the weighted finite-state grammar as an object from each state to its arcs. A whole name
 * is one phrase, so "peanut butter" is far more probable than two unrelated words.
 *
 * Names leave both `pause` and `name`. The decoder models the first phone of a word with one left
 * context per state, so a state that only silence enters fits words spoken after a pause better.
 */
export function createGrammar(dictionary) {
  const { names, nameWords } = createCatalogVocabularies(dictionary);
  const { concreteNouns, abstractNouns } = createNounVocabularies(dictionary);
  const items = mixVocabularies([
    [names, 0.9],
    [nameWords, 0.05],
    [concreteNouns, 0.05],
  ]);
  const taskNouns = mixVocabularies([
    [createRankedVocabulary(phrases.TASK_NOUNS), 0.8],
    [abstractNouns, 0.2],
  ]);

  return {
    pause: [
      ...createPauseArcs(0.5),
      ...createAmountArcs(0.15),
      createArc('afterName', 0.55, items),
      createArc('beforeItem', 0.08, phrases.OPENING_PHRASES),
      createArc('beforeItem', 0.08, ['and']),
      createArc('name', 0.03, phrases.DETERMINERS),
      createArc('name', 0.02, phrases.MODIFIERS),
      createArc('noise', 0.01, phrases.HESITATIONS),
      createArc('afterName', 0.01, phrases.CLOSING_PHRASES),
      createArc('beforeTask', 0.02, phrases.TASK_OPENING_PHRASES),
      createArc('task', 0.05, phrases.TASK_VERBS),
    ],
    noise: [...createPauseArcs(0.5), createEmptyArc('beforeItem', 0.1)],
    beforeItem: [
      ...createPauseArcs(0.1),
      ...createAmountArcs(0.25),
      createEmptyArc('name', 0.45),
      createEmptyArc('beforeTask', 0.05),
      createArc('beforeItem', 0.04, phrases.OPENING_PHRASES),
      createArc('name', 0.2, phrases.DETERMINERS),
    ],
    afterNumber: [
      ...createPauseArcs(0.05),
      ...createUnitArcs(0.4),
      createEmptyArc('name', 0.5),
      createArc('afterNumber', 0.05, phrases.NUMBER_SUFFIXES),
    ],
    afterUnit: [
      ...createPauseArcs(0.05),
      createEmptyArc('name', 0.1),
      createArc('name', 0.85, ['of']),
    ],
    name: [
      createArc('afterName', 0.9, items),
      createArc('name', 0.07, phrases.MODIFIERS),
      createArc('pause', 0.03, [SILENCE]),
    ],
    afterName: [
      ...createPauseArcs(0.6),
      createEmptyArc('beforeItem', 0.1),
      createArc('beforeItem', 0.2, ['and']),
      createArc('afterName', 0.05, phrases.CLOSING_PHRASES),
      createArc('task', 0.01, phrases.FUNCTION_WORDS),
    ],
    beforeTask: [
      createArc('task', 0.8, phrases.TASK_VERBS),
      createArc('beforeTask', 0.1, phrases.TASK_OPENING_PHRASES),
      createArc('pause', 0.1, [SILENCE]),
    ],
    task: [
      ...createPauseArcs(0.02),
      createEmptyArc('name', 0.15),
      createArc('task', 0.45, phrases.FUNCTION_WORDS),
      createArc('afterTaskNoun', 0.35, taskNouns),
      createArc('afterTaskNoun', 0.03, phrases.NUMBERS),
    ],
    afterTaskNoun: [
      ...createPauseArcs(0.5),
      createEmptyArc('task', 0.3),
      createEmptyArc('beforeTask', 0.05),
      createArc('beforeTask', 0.15, ['and']),
    ],
    [FINAL_STATE]: [],
  };
}
