// With its default limits, V8 lets each thread's heap grow much larger between garbage collections.
export const WORKER_HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };
