import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../styles/tokens';

/** Returns the width of the centred content column in points. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
