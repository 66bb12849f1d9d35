// Writes the cue sounds to mobile/assets/sounds. Run with `npx tsx dev/sounds/generateSounds.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const ATTACK_SEC = 0.012;
const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

type Sound = { frequenciesHz: number[]; intervalSec: number; noteSec: number; gain: number };

// Android resource names allow only lowercase letters, digits and underscores.
const SOUNDS: Record<string, Sound> = {
  timer_start: { frequenciesHz: [440, 587.33], intervalSec: 0.11, noteSec: 0.5, gain: 0.22 },
  timer_end: {
    frequenciesHz: [880, 739.99, 587.33, 880],
    intervalSec: 0.24,
    noteSec: 1.2,
    gain: 0.42,
  },
  timer_chime: { frequenciesHz: [739.99], intervalSec: 0, noteSec: 1.1, gain: 0.32 },
  task_complete: {
    frequenciesHz: [587.33, 739.99, 880, 1174.66],
    intervalSec: 0.08,
    noteSec: 0.7,
    gain: 0.22,
  },
  reminder: { frequenciesHz: [659.25, 987.77], intervalSec: 0.18, noteSec: 1, gain: 0.45 },
};

/** A sine and its octave under an exponential decay that reaches -60 dB at `noteSec`. */
function getNoteAmplitude(frequencyHz: number, timeSec: number, noteSec: number): number {
  if (timeSec < 0) return 0;
  const envelope = Math.min(1, timeSec / ATTACK_SEC) * 0.001 ** (timeSec / noteSec);
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  return envelope * (Math.sin(phase) + 0.25 * envelope * Math.sin(2 * phase));
}

function renderSamples({ frequenciesHz, intervalSec, noteSec, gain }: Sound): number[] {
  const durationSec = (frequenciesHz.length - 1) * intervalSec + noteSec;
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) =>
    frequenciesHz.reduce((sum, frequencyHz, noteIndex) => {
      const timeSec = sampleIndex / SAMPLE_RATE_HZ - noteIndex * intervalSec;
      return sum + gain * getNoteAmplitude(frequencyHz, timeSec, noteSec);
    }, 0),
  );
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const buffer = Buffer.alloc(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Size of the format chunk.
  buffer.writeUInt16LE(1, 20); // PCM.
  buffer.writeUInt16LE(1, 22); // Channel count.
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * SAMPLE_BYTES, 28);
  buffer.writeUInt16LE(SAMPLE_BYTES, 32);
  buffer.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(buffer.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) =>
    buffer.writeInt16LE(Math.round(sample * 0x7fff), HEADER_BYTES + index * SAMPLE_BYTES),
  );
  return buffer;
}

for (const [name, sound] of Object.entries(SOUNDS))
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(renderSamples(sound)));
