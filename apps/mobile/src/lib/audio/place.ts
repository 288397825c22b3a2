/** A point in a recording. In seconds, like every time in this folder that isn't marked otherwise. */
export interface Place {
  position: number;
  /** The length of the recording that `position` was measured in, or 0 if that is unknown. */
  duration: number;
}

// The catalog rounds lengths, and platforms count an encoder's padding differently.
const SAME_LENGTH_MARGIN = 1.5;

/** Where a place falls in a file of this length. In a new recording, it keeps its share of the whole. */
export function positionIn(duration: number, place: Place): number {
  const isSameLength = Math.abs(duration - place.duration) <= SAME_LENGTH_MARGIN;
  if (isSameLength || !duration || !place.duration) return place.position;
  return (place.position * duration) / place.duration;
}

export const msLeftIn = ({ position, duration }: Place) => 1000 * Math.max(0, duration - position);
