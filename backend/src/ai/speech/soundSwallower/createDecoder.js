import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import createSoundSwallower from 'soundswallower';
import { createGrammar } from '../grammar/createGrammar.js';
import { compileGrammar } from './compileGrammar.js';
import { parseDictionary } from './pronunciations.js';

const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('soundswallower'));
const MODEL_DIRECTORY = join(PACKAGE_DIRECTORY, 'model/');
const DICTIONARY_PATHS = [
  join(MODEL_DIRECTORY, 'en-us/dict.txt'),
  join(import.meta.dirname, 'catalogWords.dict'),
];
const FILE_ALIGNMENT_BYTES = 16;

// A phrase's whole probability applies at its last phone. For a rare name, that is about 1e-45
// after the grammar's weight, so a beam of the default 1e-48 can prune it there.
const BEAM_WIDTH = 1e-65;

const SEARCH_CONFIG = {
  // The grammar's weight against the acoustic score.
  lw: 9,
  beam: BEAM_WIDTH,
  pbeam: BEAM_WIDTH,
  wbeam: BEAM_WIDTH,
  // The beams narrow above this many active HMMs per frame, which bounds the decoding time.
  maxhmmpf: 2000,
  // The grammar has its own arcs for silence, noise and alternative pronunciations.
  fsgusefiller: false,
  fsgusealtpron: false,
  loglevel: 'FATAL',
};

let modulePromise;

// SoundSwallower 0.6.3 writes one byte past the buffer that it allocates for a file. With an
// aligned length that byte is in the allocator's padding; with some others it corrupts the heap.
function writeAlignedFile(path, text) {
  const alignedLength = Math.ceil((text.length + 1) / FILE_ALIGNMENT_BYTES) * FILE_ALIGNMENT_BYTES;
  return writeFile(path, `${text.padEnd(alignedLength - 1)}\n`, 'latin1');
}

async function readDictionary() {
  const texts = await Promise.all(DICTIONARY_PATHS.map((path) => readFile(path, 'latin1')));
  return parseDictionary(texts.join('\n'));
}

/** Returns an initialized SoundSwallower decoder with the list grammar. */
export async function createDecoder({ holdsTasks }) {
  // A thread's decoders share one WebAssembly heap, so the second reuses what the first one freed.
  modulePromise ??= createSoundSwallower({ modelBase: MODEL_DIRECTORY });
  const soundSwallower = await modulePromise;
  const dictionary = await readDictionary();
  // The decoder builds a prefix tree for each state, and the names' tree takes about 65 MB.
  const grammar = createGrammar(dictionary, { holdsTasks, hasSingleNameState: true });
  const { grammarText, dictionaryText } = compileGrammar(grammar, dictionary);

  // SoundSwallower reads an FSG only from a file.
  const directory = await mkdtemp(join(tmpdir(), 'tallybag-speech-'));
  try {
    const paths = { fsg: join(directory, 'list.fsg'), dict: join(directory, 'list.dict') };
    await writeAlignedFile(paths.fsg, grammarText);
    await writeAlignedFile(paths.dict, dictionaryText);
    const decoder = new soundSwallower.Decoder({ ...SEARCH_CONFIG, ...paths });
    await decoder.initialize();
    return decoder;
  } finally {
    await rm(directory, { recursive: true });
  }
}
