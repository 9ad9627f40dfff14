/** Catalog words that the CMU dictionary lacks, in its format. Model-written. */
export const EXTRA_PRONUNCIATIONS = `
ciabatta CH AH B AA T AH
`;
