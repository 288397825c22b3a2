import { CREAM, LAMPLIGHT, type Palette } from './palettes';
import {
  type Art,
  box,
  disc,
  faded,
  line,
  oval,
  place,
  repeat,
  ring,
  scatter,
  shape,
  SIZE,
} from './svg';

export const stars = (count = 44, bottom = 330) =>
  scatter(count, [8, bottom], (x, y, size) =>
    faded(0.25 + size * 0.6, disc(x, y, 0.9 + size ** 3 * 1.8, CREAM)),
  );

export const glow = (x: number, y: number, radius: number, colour = LAMPLIGHT) =>
  repeat(3, (step) => faded(0.09, disc(x, y, radius * (1 - step * 0.24), colour)));

export const moon = (x: number, y: number, radius = 36, colour = CREAM) => [
  faded(0.13, disc(x, y, radius * 1.7, colour)),
  disc(x, y, radius, colour),
];

export const crescent = (x: number, y: number, scale = 1) =>
  place({ x, y, scale }, shape('M4 -32A32 32 0 1 0 30 12A27 27 0 0 1 4 -32Z', CREAM));

export const cloud = (x: number, y: number, scale: number, fill: string) =>
  place(
    { x, y, scale },
    box(-90, -30, 180, 30, fill, 15),
    disc(-38, -32, 28, fill),
    disc(6, -44, 38, fill),
    disc(48, -28, 24, fill),
  );

export const rain = (count: number, bottom = SIZE) =>
  scatter(count, [-20, bottom], (x, y, size) =>
    faded(0.2 + size * 0.35, line(`M${x} ${y}l-6 ${22 + size * 12}`, '#E4F0F4', 2.2)),
  );

export const snow = (count: number) =>
  scatter(count, [0, SIZE], (x, y, size) =>
    faded(0.4 + size * 0.5, disc(x, y, 1.5 + size * 2.6, '#FFFFFF')),
  );

/** The course of a sine wave from edge to edge. */
export function swell(y: number, height: number, length: number, shift = 0): string {
  const points = Array.from({ length: SIZE / 5 + 1 }, (_, step) => {
    const x = step * 5;
    return `${x} ${y + height * Math.sin(((x + shift) / length) * 2 * Math.PI)}`;
  });
  return `M${points.join('L')}`;
}

/** Fills everything below a course that runs from the left edge to the right. */
export const below = (course: string, fill: string) => shape(`${course}V${SIZE}H0Z`, fill);

export const flat = (y: number, fill: string) => box(0, y, SIZE, SIZE - y, fill);

export const hill = (y: number, shift: number, fill: string, height = 24) =>
  below(swell(y, height, 560, shift), fill);

export const waves = (y: number, shift: number, fill: string) =>
  below(swell(y, 9, 190, shift), fill);

export const ripples = (x: number, y: number, radius: number, colour = CREAM) =>
  repeat(3, (step) => {
    const across = (radius * (step + 1)) / 3;
    return faded(0.6 - step * 0.17, ring(x, y, across, across * 0.22, colour));
  });

/** The broken path that a light lays on water. */
export const glimmer = (x: number, y: number, rows: number, colour = CREAM) =>
  repeat(rows, (row) => {
    const width = 34 + ((row * 29) % 44);
    const left = x - width / 2 + (row % 2 ? 9 : -7);
    return faded(0.55 - (row * 0.4) / rows, box(left, y + row * 15, width, 4, colour, 2));
  });

export const gust = (x: number, y: number, scale: number) =>
  place(
    { x, y, scale },
    faded(
      0.6,
      line('M0 0C50 -14 90 12 140 0C178 -10 170 -50 144 -44C126 -40 130 -20 144 -22', CREAM, 4),
    ),
    faded(0.35, line('M24 22C70 10 104 34 164 20', CREAM, 4)),
  );

export const pine = (x: number, y: number, height: number, fill: string) =>
  place(
    { x, y, scale: height / 100 },
    shape('M0 -100L15 -64H8L22 -34H13L28 -4H3V8H-3V-4H-28L-13 -34H-22L-8 -64H-15Z', fill),
  );

export const roundTree = (x: number, y: number, height: number, fill: string) =>
  place(
    { x, y, scale: height / 100 },
    box(-3, -40, 6, 48, fill),
    disc(0, -72, 28, fill),
    disc(-20, -50, 22, fill),
    disc(20, -50, 22, fill),
  );

/** A leaf 100 long that points right from its stalk at the origin. */
export const leaf = (fill: string, vein: string) => [
  shape('M0 0C14 -36 66 -34 100 0C66 34 14 36 0 0Z', fill),
  line('M2 0H84M22 0l14 -15M22 0l14 15M44 0l14 -14M44 0l14 14', vein, 1.6),
];

export const grass = (count: number, y: number, height: number, fill: string) =>
  scatter(count, [y, y + 20], (x, root, size) => {
    const tall = height * (0.5 + size / 2);
    const lean = Math.sin(x) * tall * 0.3;
    return shape(
      `M${x - 5} ${root}q0 ${-tall * 0.6} ${lean} ${-tall}Q${x + 3} ${root - tall * 0.5} ${x + 5} ${root}Z`,
      fill,
    );
  });

/** A cottage with its lamps lit, standing on the origin. */
export const cottage = (wall: string, roof: string) => [
  box(22, -104, 14, 36, roof),
  box(-50, -52, 100, 56, wall),
  shape('M-62 -48L-34 -90H34L62 -48Z', roof),
  box(-34, -36, 20, 20, LAMPLIGHT, 2),
  box(14, -36, 20, 20, LAMPLIGHT, 2),
];

/** An arched window on the night, 200 by 250, whose top left corner is the origin. */
export const nightWindow = ({ sky, far, dark }: Palette): Art => {
  const arch = 'M0 250V100A100 100 0 0 1 200 100V250Z';
  return [
    shape(arch, sky[1]),
    shape('M0 200Q50 168 104 200T200 196V250H0Z', far),
    crescent(142, 78, 0.7),
    [disc(48, 70, 2.4, CREAM), disc(74, 104, 1.8, CREAM), disc(36, 154, 2, CREAM)],
    line(`${arch}M100 0V250M0 128H200`, dark, 9),
  ];
};

/** A steaming cup, standing on the origin. */
export const cup = (fill: string) => [
  line('M28 -46C58 -50 58 -16 24 -18', fill, 8),
  shape('M-34 -58H34V-26Q34 0 10 0H-10Q-34 0 -34 -26Z', fill),
  oval(0, -58, 34, 6, '#6B4130'),
  faded(0.5, line('M-10 -74c-12 -16 12 -24 0 -42M12 -76c-12 -14 10 -22 0 -36', CREAM, 4)),
];

/** A lit table lamp, standing on the origin. */
export const lamp = (base: string) => [
  glow(0, -118, 150),
  box(-4, -96, 8, 90, base),
  oval(0, -34, 22, 32, base),
  box(-24, -8, 48, 8, base, 4),
  shape('M-30 -156H30L52 -90H-52Z', LAMPLIGHT),
];
