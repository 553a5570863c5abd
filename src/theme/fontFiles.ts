import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFiles = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  SpaceMono_400Regular,
  SpaceMono_700Bold,
  ...Ionicons.font,
};
