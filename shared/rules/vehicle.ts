import { fill, phrases } from '../phrase';
import { accept, reject, type FieldRule } from './checked';
import { compact, textRule } from './typed-text';

export const vehicleTypes = ['bike', 'car'] as const;
export type VehicleType = (typeof vehicleTypes)[number];

const OLDEST_YEAR = 1900;
const NEWEST_YEAR = 2100;

const problems = phrases({
  plate: {
    en: 'A registration number has 4 to 15 English letters and digits, like MH12AB1234.',
    mr: 'नोंदणी क्रमांकात 4 ते 15 इंग्रजी अक्षरे आणि अंक असतात, उदा. MH12AB1234.',
    hi: 'रजिस्ट्रेशन नंबर में 4 से 15 अंग्रेज़ी अक्षर और अंक होते हैं, जैसे MH12AB1234।',
  },
  year: {
    en: 'Enter the year in four digits, like {example}.',
    mr: 'वर्ष चार अंकांत लिहा, उदा. {example}.',
    hi: 'साल चार अंकों में लिखें, जैसे {example}।',
  },
});

/** Deliberately loose: a plate rule never stops a rescue. */
export const checkPlate: FieldRule<string> = (typed) => {
  const plate = compact(typed);
  return /^[A-Z0-9]{4,15}$/.test(plate) ? accept(plate) : reject(problems.plate);
};

const KNOWN_PLATE_FORMS = [
  /^[A-Z]{2}\d{1,2}[A-Z]{0,3}\d{1,4}$/, // state series
  /^\d{2}BH\d{4}[A-Z]{1,2}$/, // Bharat series
  /^T\d{4}[A-Z]{2}\d{4}[A-Z]{1,2}$/, // temporary
  /^[A-Z]{3}\d{1,4}$/, // issued before 1989
];

export const isUsualPlate = (plate: string): boolean => KNOWN_PLATE_FORMS.some((form) => form.test(plate));

export const checkYear: FieldRule<number> = (typed) => {
  const digits = compact(typed);
  const year = Number(digits);
  return /^\d{4}$/.test(digits) && year >= OLDEST_YEAR && year <= NEWEST_YEAR
    ? accept(year)
    : reject(fill(problems.year, { example: 2021 }));
};

export const checkMakeOrModel = textRule({ max: 60 });
