import { below, swell } from './scenery';
import { cover, faded, line, repeat } from './svg';

// A noise has no subject, so its cover shows its character: the deeper it is, the longer the wave.

const BROWNS = ['#C99A6B', '#AD7A50', '#8E5D3E', '#6E442F', '#4F2F24', '#33201B'];
const PINKS = [
  '#F6D3CF',
  '#EFBDC1',
  '#E3A5B4',
  '#D28EA7',
  '#BC7899',
  '#A1648A',
  '#845279',
  '#664166',
];

const brownNoise = () =>
  cover(
    ['#5A3A2C', '#F0CC9C'],
    BROWNS.map((fill, band) => below(swell(200 + band * 62, 38, 640, band * 70), fill)),
  );

const pinkNoise = () =>
  cover(
    ['#7A5580', '#FBDDD4'],
    PINKS.map((fill, band) => below(swell(180 + band * 48, 15, 200, band * 34), fill)),
  );

const whiteNoise = () =>
  cover(
    ['#3C4759', '#8793A5'],
    repeat(27, (row) => {
      const strength = Math.cos(((row - 13) / 28) * Math.PI) ** 2;
      const course = swell(14 + row * 22, 1 + strength * 6, 60, row * 9);
      return faded(0.1 + strength * 0.85, line(course, '#F4F7FA', 3));
    }),
  );

export const noiseCovers = {
  'brown-noise': brownNoise,
  'pink-noise': pinkNoise,
  'white-noise': whiteNoise,
};
