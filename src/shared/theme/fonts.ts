// The root of either package would add all of its font files to the bundle.
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = { DMSerifDisplay_400Regular, ...Ionicons.font };
