import { phrases, type Phrase } from '@shared/phrase';
import type { Category } from '@shared/rules/request';

const texts = phrases({
  flat: { en: 'I have a flat tyre', mr: 'टायर पंक्चर झाले आहे', hi: 'टायर पंक्चर हो गया है' },
  front: { en: 'Front tyre is flat', mr: 'पुढचे टायर पंक्चर', hi: 'आगे का टायर पंक्चर' },
  rear: { en: 'Rear tyre is flat', mr: 'मागचे टायर पंक्चर', hi: 'पीछे का टायर पंक्चर' },
  burst: { en: 'Tyre has burst', mr: 'टायर फुटले आहे', hi: 'टायर फट गया है' },
  battery: { en: 'The battery seems dead', mr: 'बॅटरी उतरलेली दिसते', hi: 'बैटरी ख़त्म लगती है' },
  clicks: { en: 'Starter only clicks', mr: 'स्टार्टर फक्त टिकटिक करतो', hi: 'स्टार्टर सिर्फ़ टिक-टिक करता है' },
  dark: { en: 'No lights or horn', mr: 'लाइट, हॉर्न बंद', hi: 'लाइट, हॉर्न बंद' },
  engine: { en: 'I have engine trouble', mr: 'इंजिनमध्ये बिघाड आहे', hi: 'इंजन में ख़राबी है' },
  noStart: { en: 'It will not start', mr: 'गाडी सुरू होत नाही', hi: 'गाड़ी चालू नहीं हो रही' },
  stalled: { en: 'Stopped while moving', mr: 'चालता चालता बंद पडली', hi: 'चलते-चलते बंद हो गई' },
  hot: { en: 'Overheating', mr: 'इंजिन खूप तापले', hi: 'इंजन बहुत गरम है' },
  other: { en: 'My vehicle has broken down', mr: 'माझी गाडी बंद पडली आहे', hi: 'मेरी गाड़ी ख़राब हो गई है' },
  fuel: { en: 'Out of fuel', mr: 'इंधन संपले आहे', hi: 'ईंधन ख़त्म हो गया' },
  brakes: { en: 'Brake trouble', mr: 'ब्रेक लागत नाहीत', hi: 'ब्रेक नहीं लग रहे' },
  clutch: { en: 'Clutch or chain broke', mr: 'क्लच किंवा चेन तुटली', hi: 'क्लच या चेन टूट गई' },
});

/** Choosing a category writes its first phrase, and offers the rest. Each is long enough to be a description. */
export const suggestions: Readonly<Record<Category, readonly [Phrase, ...Phrase[]]>> = {
  flat_tyre: [texts.flat, texts.front, texts.rear, texts.burst],
  battery: [texts.battery, texts.clicks, texts.dark],
  engine: [texts.engine, texts.noStart, texts.stalled, texts.hot],
  other: [texts.other, texts.fuel, texts.brakes, texts.clutch],
};

/** Whether a description holds none of the customer's own words, and so may be replaced. */
export const isSuggested = (description: string): boolean =>
  description.trim() === '' ||
  Object.values(texts).some((phrase) => Object.values<string>(phrase).includes(description));
