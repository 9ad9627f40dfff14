import { calculateSum } from '../statistics.js';

const EPOCH_COUNT = 4;
const INITIAL_LEARNING_RATE = 0.7;

/** Smaller gradients are skipped, which avoids most of the weight updates. */
const MIN_GRADIENT = 0.005;

/** Its multiples modulo 1 are uniformly distributed, so sorting by them interleaves the labels. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function interleaveExamples(examples) {
  return examples
    .map((example, index) => ({ example, sortKey: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ example }) => example);
}

/** Returns `features` as parallel typed arrays, without the features that have no index. */
function encodeFeatures(features, featureIndexes) {
  const indexes = [];
  const values = [];
  for (const [feature, value] of features) {
    if (featureIndexes.has(feature)) {
      indexes.push(featureIndexes.get(feature));
      values.push(value);
    }
  }
  return { indexes: Int32Array.from(indexes), values: Float32Array.from(values) };
}

function calculateProbabilities({ weights, labelCount }, { indexes, values }) {
  const scores = new Float64Array(labelCount);
  for (let vectorIndex = 0; vectorIndex < indexes.length; vectorIndex += 1) {
    const rowStart = indexes[vectorIndex] * labelCount;
    for (let labelIndex = 0; labelIndex < labelCount; labelIndex += 1) {
      scores[labelIndex] += weights[rowStart + labelIndex] * values[vectorIndex];
    }
  }
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = calculateSum(exponentials);
  return exponentials.map((value) => value / total);
}

function updateWeights(model, { vector, expectedIndex }, learningRate) {
  const { weights, labelCount } = model;
  const probabilities = calculateProbabilities(model, vector);
  for (let labelIndex = 0; labelIndex < labelCount; labelIndex += 1) {
    const gradient = probabilities[labelIndex] - Number(labelIndex === expectedIndex);
    if (Math.abs(gradient) >= MIN_GRADIENT) {
      for (let vectorIndex = 0; vectorIndex < vector.indexes.length; vectorIndex += 1) {
        const weightIndex = vector.indexes[vectorIndex] * labelCount + labelIndex;
        weights[weightIndex] -= learningRate * gradient * vector.values[vectorIndex];
      }
    }
  }
}

/**
 * Fits a multinomial logistic regression to `examples`, an iterable of `{ features, label }`, by
 * deterministic stochastic gradient descent. `features` is a Map from feature to value.
 * Returns a function from features to `[{ label, probability }]`, in the order of `labels`.
 */
export function trainClassifier(examples, labels) {
  const featureIndexes = new Map();
  const encodedExamples = Array.from(examples, ({ features, label }) => {
    for (const feature of features.keys()) {
      if (!featureIndexes.has(feature)) {
        featureIndexes.set(feature, featureIndexes.size);
      }
    }
    return {
      vector: encodeFeatures(features, featureIndexes),
      expectedIndex: labels.indexOf(label),
    };
  });
  const model = {
    weights: new Float32Array(featureIndexes.size * labels.length),
    labelCount: labels.length,
  };
  const orderedExamples = interleaveExamples(encodedExamples);
  for (let epoch = 1; epoch <= EPOCH_COUNT; epoch += 1) {
    for (const example of orderedExamples) {
      updateWeights(model, example, INITIAL_LEARNING_RATE / Math.sqrt(epoch));
    }
  }
  return (features) => {
    const probabilities = calculateProbabilities(model, encodeFeatures(features, featureIndexes));
    return labels.map((label, index) => ({ label, probability: probabilities[index] }));
  };
}
