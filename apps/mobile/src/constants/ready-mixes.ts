// The ids of the starter catalog's sounds. A mix is offered only while all of its sounds are published.
const ATTIC_RAIN = '57c9393f-7e42-50d3-87dd-e6842bdab49d';
const BEDSIDE_FAN = 'd92d99b3-f38f-52ec-a484-68d30e5b1062';
const BROWN_NOISE = 'b235d67c-fe61-55bf-a5db-6f9bbfae90ae';
const CRICKETS = 'f62ef045-79a9-53b8-87bf-56842d852d55';
const GARDEN_RAIN = '94ab04ab-9269-52b7-8cb3-a3c695c88ed0';
const HEARTH = 'a99e456a-96fc-5c7d-8fb8-fa19f43865d8';
const LAKESIDE = 'f1580b2d-62bf-59d2-a69b-df8ef708a419';
const LONG_SHORE = 'bd7da1fe-2d4c-502a-99ae-8b1b58e519ac';
const SLOW_TRAIN = '930203be-b464-509d-b311-140641d5c00f';
const STONY_BROOK = 'd389e800-0977-500f-9d85-ab6aa224ba47';
const THUNDER = '0fe0d238-dc28-538a-9794-a98f0a75c669';
const TREETOP_WIND = '3e77ffd4-d6f7-59c0-b532-d3b0fcb848c0';
const WINTER_WIND = '67c2fdcf-c7e8-5f4b-9ef3-b986449fa4b0';

const mix = (name: string, levels: Record<string, number>) => ({
  name,
  sounds: Object.entries(levels).map(([id, level]) => ({ id, level })),
});

export const READY_MIXES = [
  mix('Cabin in the Rain', { [ATTIC_RAIN]: 0.75, [HEARTH]: 0.65 }),
  mix('Passing Storm', { [GARDEN_RAIN]: 0.7, [THUNDER]: 0.65, [TREETOP_WIND]: 0.4 }),
  mix('Camp by the Lake', { [LAKESIDE]: 0.75, [HEARTH]: 0.5, [CRICKETS]: 0.4 }),
  mix('Sleeper to the North', { [SLOW_TRAIN]: 0.8, [WINTER_WIND]: 0.45, [ATTIC_RAIN]: 0.4 }),
  mix('Woodland Stream', { [STONY_BROOK]: 0.75, [TREETOP_WIND]: 0.55, [CRICKETS]: 0.35 }),
  mix('Deep Hush', { [BROWN_NOISE]: 0.75, [BEDSIDE_FAN]: 0.5, [LONG_SHORE]: 0.45 }),
];
