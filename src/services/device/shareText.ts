import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { toast } from '@/components/ui/toast';

/** `what` names it in the confirmation: "Link copied". */
export async function copyText(text: string, what: string): Promise<void> {
  if (await Clipboard.setStringAsync(text).catch(() => false)) toast.done(`${what} copied`);
  else toast.failed('It could not be copied. Select the text and copy it yourself.');
}

/** Opens the system's share sheet. A browser that has none, or will not open it, copies instead. */
export async function shareText(text: string, what: string): Promise<void> {
  if (Platform.OS === 'web' && !navigator.share) return copyText(text, what);
  await Share.share({ message: text }).catch((error: Error) =>
    error.name === 'AbortError' ? undefined : copyText(text, what),
  );
}
