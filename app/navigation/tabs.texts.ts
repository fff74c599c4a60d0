import { phrases } from '@shared/phrase';

export const tabTexts = phrases({
  home: { en: 'Home', mr: 'होम', hi: 'होम' },
  history: { en: 'History', mr: 'इतिहास', hi: 'इतिहास' },
  assistant: { en: 'Assistant', mr: 'सहायक', hi: 'सहायक' },
  inbox: { en: 'Inbox', mr: 'इनबॉक्स', hi: 'इनबॉक्स' },
  account: { en: 'Account', mr: 'खाते', hi: 'खाता' },
  jobs: { en: 'Jobs', mr: 'कामे', hi: 'काम' },
  queue: { en: 'Queue', mr: 'रांग', hi: 'कतार' },
  active: { en: 'Active', mr: 'चालू', hi: 'चालू' },
  calls: { en: 'Calls', mr: 'कॉल', hi: 'कॉल' },
  team: { en: 'Team', mr: 'टीम', hi: 'टीम' },
  unread: { en: '{tab}, {count} unread', mr: '{tab}, {count} न वाचलेले', hi: '{tab}, {count} बिना पढ़े' },
});
