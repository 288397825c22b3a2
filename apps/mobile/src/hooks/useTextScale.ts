import { useWindowDimensions } from 'react-native';

/** The reader's text size, where 1 is the usual. */
export const useTextScale = () => useWindowDimensions().fontScale;
