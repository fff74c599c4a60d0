import { phrases } from '@shared/phrase';

export const texts = phrases({
  unknownProduct: { en: 'There is no such plan.', mr: 'असा प्लॅन नाही.', hi: 'ऐसा कोई प्लान नहीं है।' },
  badReceipt: {
    en: 'The store did not confirm this purchase.',
    mr: 'स्टोअरने या खरेदीची पुष्टी केली नाही.',
    hi: 'स्टोर ने इस खरीद की पुष्टि नहीं की।',
  },
  receiptUsed: {
    en: 'This purchase belongs to another account.',
    mr: 'ही खरेदी दुसऱ्या खात्याची आहे.',
    hi: 'यह खरीद किसी दूसरे खाते की है।',
  },
  duplicateProduct: {
    en: 'Another plan has this product ID.',
    mr: 'हा प्रॉडक्ट आयडी दुसऱ्या प्लॅनचा आहे.',
    hi: 'यह प्रोडक्ट आईडी किसी दूसरे प्लान की है।',
  },
});
