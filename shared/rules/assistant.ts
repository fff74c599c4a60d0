import { phrases } from '../phrase';
import { textRule } from './typed-text';

export const attachmentTypes = ['photo', 'report'] as const;
export type AttachmentType = (typeof attachmentTypes)[number];

export const MESSAGES_PER_DAY = 30;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_EDGE = 1600;

/** May be empty when a file is attached. */
export const checkMessage = textRule({ min: 0, max: 2000, multiline: true });

export const uploadProblems = phrases({
  tooLarge: {
    en: 'That file is over 10 MB. Send a smaller one, or a photo of the page with the codes.',
    mr: 'ती फाइल 10 MB पेक्षा मोठी आहे. लहान फाइल किंवा कोड असलेल्या पानाचा फोटो पाठवा.',
    hi: 'वह फ़ाइल 10 MB से बड़ी है। छोटी फ़ाइल या कोड वाले पन्ने की फ़ोटो भेजें।',
  },
});
