import { phrases } from '@shared/phrase';

/** Words that many screens share. */
export const commonTexts = phrases({
  back: { en: 'Back', mr: 'मागे', hi: 'वापस' },
  close: { en: 'Close', mr: 'बंद करा', hi: 'बंद करें' },
  cancel: { en: 'Cancel', mr: 'रद्द करा', hi: 'रद्द करें' },
  continue: { en: 'Continue', mr: 'पुढे', hi: 'आगे बढ़ें' },
  save: { en: 'Save', mr: 'जतन करा', hi: 'सहेजें' },
  saved: { en: 'Saved', mr: 'जतन केले', hi: 'सहेजा गया' },
  delete: { en: 'Delete', mr: 'हटवा', hi: 'हटाएँ' },
  retry: { en: 'Try again', mr: 'पुन्हा प्रयत्न करा', hi: 'फिर कोशिश करें' },
  loading: { en: 'Loading…', mr: 'लोड होत आहे…', hi: 'लोड हो रहा है…' },
  getHelp: { en: 'Get Help', mr: 'मदत मागवा', hi: 'मदद बुलाएँ' },
});
