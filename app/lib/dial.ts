import { phrases, say } from '@shared/phrase';
import { formatPhone } from '@shared/rules/phone';
import { Linking } from 'react-native';
import { useLanguage } from './language';
import { toast } from './toast';

const texts = phrases({
  noDialler: {
    en: 'This device cannot make calls. Dial {phone} on a phone.',
    mr: 'या उपकरणावरून कॉल करता येत नाही. फोनवरून {phone} लावा.',
    hi: 'इस डिवाइस से कॉल नहीं हो सकती। फ़ोन से {phone} मिलाएँ।',
  },
});

export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    toast(say(useLanguage.getState(), texts.noDialler, { phone: formatPhone(phone) })),
  );
}
