import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import createSoundSwallower from 'soundswallower';
import { compileGrammar } from './compileGrammar.js';
import { createGrammar } from './grammar.js';
import { parseDictionary } from './pronunciations.js';

const PACKAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('soundswallower'));
const FILE_ALIGNMENT_BYTES = 16;

const SEARCH_CONFIG = {
  lw: 6.5,
  wip: 0.65,
  beam: 1e-48,
  pbeam: 1e-60,
  wbeam: 1e-40,
  maxhmmpf: 30000,
  // The grammar has its own arcs for silence, noise and alternative pronunciations.
  fsgusefiller: false,
  fsgusealtpron: false,
  loglevel: 'FATAL',
};

// SoundSwallower 0.6.3 writes one byte past the buffer that it allocates for a file. With an aligned
// length that byte lands in the allocator's padding; with some others it corrupts the heap.
function writeAlignedFile(path, text) {
  const alignedLength = Math.ceil((text.length + 1) / FILE_ALIGNMENT_BYTES) * FILE_ALIGNMENT_BYTES;
  return writeFile(path, `${text.padEnd(alignedLength - 1)}\n`, 'latin1');
}

/** Returns an initialized SoundSwallower decoder with the list grammar. */
export async function createDecoder() {
  const soundSwallower = await createSoundSwallower({
    modelBase: join(PACKAGE_DIRECTORY, 'model/'),
  });
  const dictionaryPath = soundSwallower.get_model_path('en-us/dict.txt');
  const dictionary = parseDictionary(await readFile(dictionaryPath, 'latin1'));
  const { grammarText, dictionaryText } = compileGrammar(createGrammar(dictionary), dictionary);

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
