import {
  SPOKEN_CURRENCIES,
  SPOKEN_DETERMINERS,
  SPOKEN_NUMBERS,
  SPOKEN_REQUEST_PREFIXES,
} from '@tallybag/common';
import { OTHER_ITEMS } from './otherItems.js';
import * as phrases from './phrases.js';
import * as taskPhrases from './taskPhrases.js';
import {
  createCatalogVocabularies,
  createNounVocabulary,
  createRankedVocabulary,
  mixVocabularies,
} from './vocabulary.js';

const SILENCE = '<sil>';
const NOISE = '[NOISE]';
const UNKNOWN_SPEECH = '[SPEECH]';
export const NON_SPEECH_TOKENS = [SILENCE, NOISE, UNKNOWN_SPEECH];

export const START_STATE = 'pause';
export const FINAL_STATE = 'final';

/** The probability that an entry is a task and not an item. */
const TASK_LIST_TASK_PROBABILITY = 0.85;
const ITEM_LIST_TASK_PROBABILITY = 0.02;

/**
 * A decoder's memory grows with its item names, and each thread has a second one for tasks lists.
 */
const TASK_LIST_ITEM_COUNT = 1000;

const CONVERSATION_PROBABILITY = 0.05;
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
    createArc('conversation', CONVERSATION_PROBABILITY, phrases.FUNCTION_WORDS),
    createArc('noise', NOISE_PROBABILITY, [NOISE]),
    createArc('noise', UNKNOWN_SPEECH_PROBABILITY, [UNKNOWN_SPEECH]),
  ];
}

function createAmountArcs(probability) {
  const articleUnitPhrases = phrases.SINGULAR_UNITS.map((unit) => `a ${unit}`);
  return [
    createArc('afterNumber', probability * 0.7, SPOKEN_NUMBERS),
    createArc('afterUnit', probability * 0.3, articleUnitPhrases),
  ];
}

function createUnitArcs(probability) {
  return [
    createArc('afterUnit', probability * 0.7, phrases.PLURAL_UNITS),
    createArc('afterUnit', probability * 0.3, phrases.SINGULAR_UNITS),
  ];
}

function selectMostProbablePhrases(vocabulary, count) {
  return new Map([...vocabulary].sort(([, first], [, second]) => second - first).slice(0, count));
}

function createVocabularies(dictionary, { holdsTasks }) {
  const { names, nameWords, tasks } = createCatalogVocabularies(dictionary);
  const otherItems = createNounVocabulary(OTHER_ITEMS, dictionary);
  const allItems = mixVocabularies([
    [names, 0.93],
    [nameWords, 0.04],
    [otherItems, 0.03],
  ]);
  const items = holdsTasks ? selectMostProbablePhrases(allItems, TASK_LIST_ITEM_COUNT) : allItems;
  const taskNouns = mixVocabularies([
    [createRankedVocabulary(taskPhrases.FREQUENT_NOUNS), 0.55],
    [createNounVocabulary(taskPhrases.OTHER_NOUNS, dictionary), 0.35],
    [createNounVocabulary(taskPhrases.FIRST_NAMES, new Map()), 0.07],
    [otherItems, 0.03],
  ]);
  return { items, tasks, taskNouns };
}

function createTaskArcs(probability, tasks) {
  return [
    createArc('beforeTask', probability * 0.2, taskPhrases.TASK_PREFIXES),
    createArc('afterTaskWord', probability * 0.65, taskPhrases.VERBS),
    createArc('afterTask', probability * 0.15, tasks),
  ];
}

function createItemStates({ items, tasks }, { taskProbability, hasSingleNameState }) {
  const itemProbability = 1 - taskProbability;
  const nameProbability = itemProbability * 0.55;
  const nameArc = hasSingleNameState
    ? createEmptyArc('name', nameProbability)
    : createArc('afterName', nameProbability, items);
  return {
    pause: [
      ...createPauseArcs(0.5),
      ...createTaskArcs(taskProbability, tasks),
      ...createAmountArcs(itemProbability * 0.15),
      nameArc,
      createArc('beforeItem', itemProbability * 0.1, SPOKEN_REQUEST_PREFIXES),
      createArc('beforePrefix', 0.03, phrases.FILLER_PREFIXES),
      createArc('beforeItem', 0.08, ['and']),
      createArc('beforeName', itemProbability * 0.04, SPOKEN_DETERMINERS),
      createArc('beforeName', itemProbability * 0.02, phrases.MODIFIERS),
      createArc('noise', 0.005, phrases.HESITATION_WORDS),
      createArc('afterName', 0.01, phrases.REQUEST_SUFFIXES),
      createArc('beforePrice', 0.005, phrases.PRICE_PREFIXES),
    ],
    noise: [...createPauseArcs(0.5), createEmptyArc('beforeItem', 0.1)],
    conversation: [
      createArc('pause', 0.05, [SILENCE]),
      createArc('conversation', 0.5, phrases.FUNCTION_WORDS),
      createEmptyArc('beforeItem', 0.45),
    ],
    beforePrefix: [
      ...createPauseArcs(0.05),
      createEmptyArc('beforeTask', taskProbability),
      createArc('beforePrefix', 0.15, phrases.FILLER_PREFIXES),
      createArc('beforeItem', 0.8, SPOKEN_REQUEST_PREFIXES),
    ],
    beforeItem: [
      ...createPauseArcs(0.1),
      ...createAmountArcs(0.25),
      createEmptyArc('beforeName', 0.45),
      createEmptyArc('beforeTask', taskProbability),
      createArc('beforeItem', 0.05, SPOKEN_REQUEST_PREFIXES),
      createArc('beforeName', 0.2, SPOKEN_DETERMINERS),
    ],
    afterNumber: [
      ...createPauseArcs(0.05),
      ...createUnitArcs(0.4),
      createEmptyArc('beforeName', 0.5),
      createArc('afterNumber', 0.05, phrases.NUMBER_SUFFIXES),
    ],
    afterUnit: [
      ...createPauseArcs(0.05),
      createEmptyArc('beforeName', 0.1),
      createArc('beforeName', 0.85, ['of']),
    ],
    beforeName: [
      createEmptyArc('name', 0.9),
      createArc('beforeName', 0.07, phrases.MODIFIERS),
      createArc('pause', 0.03, [SILENCE]),
    ],
    // Only an empty arc enters this state: after a word, the decoder scans every arc of the next.
    name: [createArc('afterName', 1, items)],
    afterName: [
      ...createPauseArcs(0.6),
      createEmptyArc('beforeItem', 0.15),
      createArc('beforeItem', 0.2, ['and']),
      createArc('afterName', 0.05, phrases.REQUEST_SUFFIXES),
      createArc('afterName', 0.005, phrases.PURPOSE_PHRASES),
      createArc('beforePrice', 0.03, phrases.PRICE_PREFIXES),
      createEmptyArc('beforePrice', 0.015),
      createArc('afterTaskWord', taskProbability * 0.2, taskPhrases.PREPOSITIONS),
    ],
  };
}

/** Accepts "eight dollars fifty", "two ninety nine each" and "eighty cents a pound". */
function createPriceStates() {
  const createEndArcs = (probability) => [
    createArc('pause', probability * 0.7, [SILENCE]),
    createArc('beforeItem', probability * 0.15, ['and']),
    createArc('afterName', probability * 0.15, phrases.PRICE_SUFFIXES),
  ];
  return {
    beforePrice: [
      createArc('beforePrice', 0.03, [SILENCE]),
      createArc('afterMajorAmount', 0.85, phrases.MAJOR_AMOUNTS),
      createArc('afterMinorAmount', 0.12, phrases.MINOR_AMOUNTS),
    ],
    afterMajorAmount: [
      createArc('afterCurrency', 0.7, SPOKEN_CURRENCIES),
      createArc('afterMinorAmount', 0.3, phrases.MINOR_AMOUNTS),
    ],
    afterCurrency: [
      ...createEndArcs(0.55),
      createArc('afterMinorAmount', 0.4, phrases.MINOR_AMOUNTS),
      createArc('afterCurrency', 0.05, ['and']),
    ],
    afterMinorAmount: [
      ...createEndArcs(0.7),
      createArc('afterMinorAmount', 0.3, phrases.MINOR_CURRENCIES),
    ],
  };
}

function createTaskStates({ tasks, taskNouns }) {
  return {
    beforeTask: [...createTaskArcs(0.9, tasks), createArc('pause', 0.1, [SILENCE])],
    afterTaskWord: [
      ...createPauseArcs(0.02),
      createEmptyArc('taskNoun', 0.25),
      createArc('taskNoun', 0.55, taskPhrases.DETERMINERS),
      createArc('afterTaskWord', 0.1, taskPhrases.PREPOSITIONS),
      createArc('afterTask', 0.05, taskPhrases.TIME_PHRASES),
      createArc('afterTask', 0.03, SPOKEN_NUMBERS),
    ],
    taskNoun: [
      createEmptyArc('beforeName', 0.2),
      createArc('afterTask', 0.75, taskNouns),
      createArc('taskNoun', 0.03, taskPhrases.ADJECTIVES),
      createArc('taskNoun', 0.02, [SILENCE]),
    ],
    afterTask: [
      ...createPauseArcs(0.5),
      createEmptyArc('taskNoun', 0.08),
      createEmptyArc('beforeTask', 0.03),
      createArc('afterTaskWord', 0.2, taskPhrases.PREPOSITIONS),
      createArc('afterTask', 0.1, taskPhrases.TIME_PHRASES),
      createArc('clockHour', 0.05, ['at']),
      createArc('beforeTask', 0.1, ['and']),
      createArc('afterTask', 0.01, phrases.REQUEST_SUFFIXES),
    ],
    clockHour: [createArc('clockSuffix', 1, taskPhrases.CLOCK_HOURS)],
    clockSuffix: [
      createEmptyArc('afterTask', 0.2),
      createArc('afterTask', 0.8, taskPhrases.CLOCK_SUFFIXES),
    ],
  };
}

/**
 * Returns the weighted finite-state grammar as an object from each state to its arcs. A whole name
 * is one phrase, so "peanut butter" is far more probable than two unrelated words.
 *
 * Names leave both `pause` and `name`. With `hasSingleNameState` they leave only `name`, and the
 * grammar accepts the same phrases with the same probabilities.
 */
export function createGrammar(dictionary, { holdsTasks, hasSingleNameState = false }) {
  const vocabularies = createVocabularies(dictionary, { holdsTasks });
  const taskProbability = holdsTasks ? TASK_LIST_TASK_PROBABILITY : ITEM_LIST_TASK_PROBABILITY;
  const states = {
    ...createItemStates(vocabularies, { taskProbability, hasSingleNameState }),
    ...createPriceStates(),
    ...createTaskStates(vocabularies),
  };
  // Every state has an arc to FINAL_STATE: a search that does not reach it returns no words.
  for (const arcs of Object.values(states)) {
    arcs.push(createEmptyArc(FINAL_STATE, 1));
  }
  return { ...states, [FINAL_STATE]: [] };
}
