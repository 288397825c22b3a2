import { longStoryCovers } from './long-stories';
import { musicCovers } from './music';
import { noiseCovers } from './noises';
import { placeCovers } from './places';
import { practiceCovers } from './practices';
import { storyCovers } from './stories';
import { weatherCovers } from './weather';

/** Each item's cover as SVG text, by slug. */
export const covers: Record<string, () => string> = {
  ...storyCovers,
  ...longStoryCovers,
  ...weatherCovers,
  ...placeCovers,
  ...noiseCovers,
  ...musicCovers,
  ...practiceCovers,
};
