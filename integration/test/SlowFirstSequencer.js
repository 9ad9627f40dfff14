import { BaseSequencer } from 'vitest/node';

const SLOW_FILE_PATTERN =
  /\/(convergence|createAiEngine|household|parsePhoto|parseReceipt|server|transcribeSegment)\.test/;

/**
 * Starts the slowest files first. Without a cache of durations Vitest orders by file size, and a
 * short, slow file would run last while the other workers are idle.
 */
export class SlowFirstSequencer extends BaseSequencer {
  async sort(specifications) {
    const sortedFiles = await super.sort(specifications);
    const isSlow = ({ moduleId }) => SLOW_FILE_PATTERN.test(moduleId);
    return [...sortedFiles.filter(isSlow), ...sortedFiles.filter((file) => !isSlow(file))];
  }
}
