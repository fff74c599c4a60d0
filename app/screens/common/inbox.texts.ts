import { phrases } from '@shared/phrase';

export const inboxTexts = phrases({
  title: { en: 'Inbox', mr: 'इनबॉक्स', hi: 'इनबॉक्स' },
  unread: { en: 'New', mr: 'नवीन', hi: 'नया' },
  readAll: { en: 'Mark all read', mr: 'सर्व वाचले', hi: 'सभी को पढ़ा हुआ मानें' },
  empty: { en: 'No notifications yet', mr: 'अजून सूचना नाहीत', hi: 'अभी कोई सूचना नहीं' },
  emptyWhy: {
    en: 'Each step of a job is reported here as it happens.',
    mr: 'कामाची प्रत्येक पायरी घडताच इथे कळवली जाईल.',
    hi: 'काम का हर चरण होते ही यहाँ बताया जाएगा।',
  },
});
