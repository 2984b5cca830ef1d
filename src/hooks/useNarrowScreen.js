import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

export const useNarrowScreen = () => useWindowDimensions().width < NARROW_WIDTH;
