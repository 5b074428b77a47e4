import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts as useExpoFonts } from 'expo-font';

/** True once the app may draw. A font that fails to load leaves the system's in its place. */
export function useFonts(): boolean {
  const [loaded, error] = useExpoFonts({
    BebasNeue_400Regular,
    Manrope_400Regular,
    Manrope_700Bold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
