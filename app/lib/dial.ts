import { phrases, say } from '@shared/phrase';
import { formatPhone } from '@shared/rules/phone';
import { Linking } from 'react-native';
import { useLanguage } from './language';
import { toast } from './toast';

const texts = phrases({
  notStarted: {
    en: 'The call was not made. The number is {phone}.',
    mr: 'कॉल लागला नाही. नंबर {phone} आहे.',
    hi: 'कॉल नहीं लगी। नंबर {phone} है।',
  },
});

/** iOS fails alike when there is no dialler and when its own question is cancelled, so the words fit both. */
export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    toast(say(useLanguage.getState(), texts.notStarted, { phone: formatPhone(phone) })),
  );
}
