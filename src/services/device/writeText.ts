import { Linking, Platform } from 'react-native';
import { dialled } from '@/domain/text/words';
import { copyText } from './shareText';

/** iOS takes the body after `&` and Android after `?`. A browser may be on either, and both read `?&`. */
const BEFORE_BODY = Platform.select({ ios: '&', android: '?', default: '?&' });

/** Opens the phone's own messages with the text filled in. A device that has none copies it instead. */
export const writeText = (phone: string, text: string): Promise<void> =>
  Linking.openURL(`sms:${dialled(phone)}${BEFORE_BODY}body=${encodeURIComponent(text)}`).catch(() =>
    copyText(text, 'Message'),
  );
