import { phrases } from '@shared/phrase';

export const texts = phrases({
  zoomIn: { en: 'Zoom in', mr: 'नकाशा मोठा करा', hi: 'नक्शा बड़ा करें' },
  zoomOut: { en: 'Zoom out', mr: 'नकाशा लहान करा', hi: 'नक्शा छोटा करें' },
  recentre: { en: 'Recentre the map', mr: 'नकाशा पुन्हा मध्यभागी आणा', hi: 'नक्शा फिर बीच में लाएँ' },
  crowd: {
    en: '{count} here. Show them',
    mr: 'येथे {count} आहेत. ते दाखवा',
    hi: 'यहाँ {count} हैं। इन्हें दिखाएँ',
  },
  scale: { en: 'Scale: {distance}', mr: 'प्रमाण: {distance}', hi: 'पैमाना: {distance}' },
  north: { en: 'Move north', mr: 'उत्तरेकडे हलवा', hi: 'उत्तर की ओर खिसकाएँ' },
  south: { en: 'Move south', mr: 'दक्षिणेकडे हलवा', hi: 'दक्षिण की ओर खिसकाएँ' },
  east: { en: 'Move east', mr: 'पूर्वेकडे हलवा', hi: 'पूर्व की ओर खिसकाएँ' },
  west: { en: 'Move west', mr: 'पश्चिमेकडे हलवा', hi: 'पश्चिम की ओर खिसकाएँ' },
});
