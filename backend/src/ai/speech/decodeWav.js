import { LIMITS } from '@tallybag/common';
import { MediaError } from '../MediaError.js';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const MAX_CHUNK_COUNT = 64;

/** WAVE_FORMAT_PCM and WAVE_FORMAT_EXTENSIBLE. */
const PCM_FORMAT_TAGS = [0x0001, 0xfffe];
const BITS_PER_SAMPLE = 16;
const BYTES_PER_SAMPLE = BITS_PER_SAMPLE / 8;
const MAX_CHANNEL_COUNT = 2;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 96_000;

// The wavefile package is not used here: its chunk index takes time exponential in the number of
// LIST chunks, so a few hundred uploaded bytes could block the thread.
function findChunk(buffer, chunkId) {
  let offset = RIFF_HEADER_BYTES;
  for (let index = 0; index < MAX_CHUNK_COUNT; index += 1) {
    const start = offset + CHUNK_HEADER_BYTES;
    if (start > buffer.length) {
      break;
    }
    const size = buffer.readUInt32LE(offset + 4);
    if (start + size > buffer.length) {
      throw new MediaError(
        'invalid_media',
        `audio is truncated: a chunk declares ${size} bytes, received ${buffer.length - start}`,
      );
    }
    if (buffer.toString('latin1', offset, offset + 4) === chunkId) {
      return buffer.subarray(start, start + size);
    }
    offset = start + size + (size % 2);
  }
  throw new MediaError('invalid_media', `audio is incomplete: it has no "${chunkId}" chunk`);
}

function readFormat(chunk) {
  const isPcm16 =
    chunk.length >= FORMAT_CHUNK_BYTES &&
    PCM_FORMAT_TAGS.includes(chunk.readUInt16LE(0)) &&
    chunk.readUInt16LE(14) === BITS_PER_SAMPLE;
  if (!isPcm16) {
    throw new MediaError('invalid_media', `audio must be encoded as ${BITS_PER_SAMPLE}-bit PCM`);
  }
  const channelCount = chunk.readUInt16LE(2);
  if (channelCount < 1 || channelCount > MAX_CHANNEL_COUNT) {
    throw new MediaError(
      'invalid_media',
      `audio must be mono or stereo, received ${channelCount} channels`,
    );
  }
  const sampleRate = chunk.readUInt32LE(4);
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new MediaError(
      'invalid_media',
      `audio sample rate must be between ${MIN_SAMPLE_RATE} and ${MAX_SAMPLE_RATE} Hz, received ${sampleRate}`,
    );
  }
  return { channelCount, sampleRate };
}

function validateContainer(buffer) {
  if (buffer.length === 0) {
    throw new MediaError('empty_media', 'audio is empty');
  }
  if (buffer.length > LIMITS.audioBytes) {
    throw new MediaError(
      'media_too_large',
      `audio must be at most ${LIMITS.audioBytes} bytes, received ${buffer.length}`,
    );
  }
  if (buffer.toString('latin1', 0, 4) !== 'RIFF' || buffer.toString('latin1', 8, 12) !== 'WAVE') {
    throw new MediaError('invalid_media', 'audio is not a WAV file');
  }
}

/**
 * Validates a 16-bit PCM WAV file and returns `{ sampleRate, channelCount, samples }`, where
 * `samples` is an interleaved Int16Array. Throws MediaError.
 */
export function decodeWav(bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  validateContainer(buffer);
  const { channelCount, sampleRate } = readFormat(findChunk(buffer, 'fmt '));
  const data = findChunk(buffer, 'data');

  const frameCount = Math.floor(data.length / BYTES_PER_SAMPLE / channelCount);
  if (frameCount === 0) {
    throw new MediaError('empty_media', 'audio has no samples');
  }
  const durationSeconds = frameCount / sampleRate;
  if (durationSeconds > LIMITS.audioSeconds) {
    throw new MediaError(
      'audio_too_long',
      `audio must be at most ${LIMITS.audioSeconds} seconds, received ${durationSeconds.toFixed(2)}`,
    );
  }

  // Copied because `data` can start at an odd byte offset, which an Int16Array cannot view.
  const samples = new Int16Array(frameCount * channelCount);
  data.copy(Buffer.from(samples.buffer));
  return { sampleRate, channelCount, samples };
}
