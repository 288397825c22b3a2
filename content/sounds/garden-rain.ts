import { wander } from '../synth/curves';
import { bubble, scatter, tick } from '../synth/events';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { blend, mix, shape, tame } from '../synth/signal';
import { colour } from '../synth/spectrum';

/** Rain at four distances: a far wash, fine drops on grass, fat ones on leaves, and a puddle. */
export const gardenRain = synthesised({
  file: import.meta.url,
  seed: 11,
  bitRate: 128,
  make(random) {
    const shower = wander(random, 12, [0.8, 1.2]);
    const falling = (rate: number) => (time: number) => rate * shower(time) ** 2;

    const wash = noise(random, { 70: -4, 400: 0, 1500: -2, 5000: -9, 13000: -24 });
    const grass = scatter(random, { rate: falling(1500), reach: 9 }, () =>
      tick(random, random.scale(1800, 8000), random.scale(0.0003, 0.0012)),
    );
    const leaves = scatter(random, { rate: falling(90), reach: 5 }, () =>
      blend(
        [tick(random, random.scale(450, 1700), random.scale(0.002, 0.006), 2.5), 1],
        [tick(random, random.scale(2500, 5000), 0.0008), 0.6],
      ),
    );
    const puddle = scatter(random, { rate: falling(9), reach: 4, across: [0, 0.7] }, () =>
      bubble(random.scale(1000, 3600), random.between(0.04, 0.14)),
    );

    const near = tame(mix([leaves, 0], [puddle, -11]), 20);
    const garden = inRoom(random, near, { seconds: 0.5, level: -9, brightness: 6000 });
    const rain = mix([shape(wash, shower), -2], [tame(grass, 18), -3], [garden, -3]);
    return startAtLull(colour(rain, { 60: 0, 5000: 0, 14000: -9 }));
  },
});
