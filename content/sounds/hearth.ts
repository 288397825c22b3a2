import { wander } from '../synth/curves';
import { moments, scatter, tick } from '../synth/events';
import { lowPass } from '../synth/filters';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { blend, type Curve, mix, place, shape, silence, tame } from '../synth/signal';

const SECONDS = 193.6;

/** Cells of wood burst in runs, as one crack opens the next. */
function crackling(random: Random, rate: Curve) {
  const track = silence(SECONDS);
  for (const start of moments(random, rate, SECONDS)) {
    const [hertz, pan] = [random.scale(1300, 5500), random.between(-0.55, 0.55)];
    const size = random.nearness(5);
    let time = start;
    do {
      const crack = tick(random, hertz * random.scale(0.7, 1.4), random.scale(0.0003, 0.0014), 1.2);
      place(track, time, crack, { gain: size * random.between(0.35, 1), pan });
      time += random.scale(0.004, 0.06);
    } while (random.chance(0.68));
  }
  return track;
}

/** A settled fire: fluttering flames, steam from the log ends, crackle, and soft woody pops. */
export const hearth = synthesised({
  file: import.meta.url,
  seed: 41,
  bitRate: 128,
  make(random) {
    const blaze = wander(random, 6, [0.75, 1.2], SECONDS);
    const flutter = wander(random, 0.09, [0.65, 1.15], SECONDS);
    const licks = wander(random, 0.6, [0.7, 1.2], SECONDS);

    const gas = noise(random, { 40: 0, 130: 0, 400: -9, 2000: -24 }, SECONDS);
    const flames = shape(
      lowPass(gas, (time) => 650 * licks(time) * flutter(time)),
      (time) => Math.sqrt(blaze(time) * licks(time)) * flutter(time),
    );
    const vent = wander(random, 3, [0.5, 1], SECONDS);
    const sputter = wander(random, 0.04, [0.5, 1], SECONDS);
    const sap = noise(random, { 1500: -8, 4200: 0, 11000: -10 }, SECONDS);
    const steam = shape(sap, (time) => vent(time) ** 2 * sputter(time), 0.25);

    const embers = scatter(
      random,
      { rate: 110, reach: 6, across: [-0.6, 0.6], seconds: SECONDS },
      () => tick(random, random.scale(2000, 8000), 0.0003),
    );
    const crackle = crackling(random, (time) => 9 * (blaze(time) * licks(time)) ** 2);
    const pops = scatter(
      random,
      { rate: 1.1, reach: 2, across: [-0.4, 0.4], seconds: SECONDS },
      () =>
        blend(
          [tick(random, random.scale(380, 1100), 0.004, 4), 1],
          [tick(random, 2200, 0.001), 0.7],
        ),
    );

    const wood = lowPass(tame(mix([embers, -6], [crackle, 0], [pops, -6]), 24), 9000);
    const grate = inRoom(random, wood, { seconds: 0.35, level: -7, brightness: 6000 });
    return startAtLull(mix([flames, 0], [steam, -18], [grate, -7]));
  },
});
