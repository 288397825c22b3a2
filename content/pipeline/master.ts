import type { Pcm } from './item';
import { fromDecibels, integratedLoudness, truePeak } from './loudness';

export const TARGET_LUFS = -23;
export const PEAK_CEILING_DBFS = -3;
const ENCODER_OVERSHOOT_DB = 1;

/**
 * Brings audio to the catalog's loudness. There is no limiter: a peak that would need one is
 * something sudden, which belongs in nothing meant for sleep.
 */
export function master(pcm: Pcm): Pcm {
  const change = TARGET_LUFS - integratedLoudness(pcm);
  if (!Number.isFinite(change)) throw new Error('it is silent, or holds invalid samples');

  const excess = truePeak(pcm) + change - (PEAK_CEILING_DBFS - ENCODER_OVERSHOOT_DB);
  if (excess > 0) {
    throw new Error(`at ${TARGET_LUFS} LUFS its peaks are ${excess.toFixed(1)} dB too high`);
  }
  const gain = fromDecibels(change);
  return { ...pcm, channels: pcm.channels.map((samples) => samples.map((value) => value * gain)) };
}
