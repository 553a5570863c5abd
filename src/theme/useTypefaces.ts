import { useFonts } from 'expo-font';
import { fontFiles } from './fontFiles';

/** Whether text can be drawn yet. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
