const EPOCH_COUNT = 4;
const INITIAL_LEARNING_RATE = 0.7;

/** Smaller gradients are skipped, which spares most of the weight updates. */
const MIN_GRADIENT = 0.005;

/** Multiples of this, modulo 1, are evenly spread, so sorting by them interleaves the labels. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function interleaveExamples(examples) {
  return examples
    .map((example, index) => ({ example, position: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.position - second.position)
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

function computeProbabilities({ weights, labelCount }, { indexes, values }) {
  const scores = new Float64Array(labelCount);
  for (let position = 0; position < indexes.length; position += 1) {
    const rowStart = indexes[position] * labelCount;
    for (let labelIndex = 0; labelIndex < labelCount; labelIndex += 1) {
      scores[labelIndex] += weights[rowStart + labelIndex] * values[position];
    }
  }
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

function updateWeights(model, { vector, expectedIndex }, learningRate) {
  const { weights, labelCount } = model;
  const probabilities = computeProbabilities(model, vector);
  for (let labelIndex = 0; labelIndex < labelCount; labelIndex += 1) {
    const gradient = probabilities[labelIndex] - Number(labelIndex === expectedIndex);
    if (Math.abs(gradient) >= MIN_GRADIENT) {
      for (let position = 0; position < vector.indexes.length; position += 1) {
        const weightIndex = vector.indexes[position] * labelCount + labelIndex;
        weights[weightIndex] -= learningRate * gradient * vector.values[position];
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
    const probabilities = computeProbabilities(model, encodeFeatures(features, featureIndexes));
    return labels.map((label, index) => ({ label, probability: probabilities[index] }));
  };
}
