import { fill, phrases } from '../phrase';
import { accept, reject, type FieldRule } from './checked';
import { compact } from './typed-text';

const problems = phrases({
  notDigits: {
    en: 'Enter your 10-digit mobile number, in digits.',
    mr: 'तुमचा 10 अंकी मोबाइल नंबर अंकांत लिहा.',
    hi: 'अपना 10 अंकों का मोबाइल नंबर अंकों में लिखें।',
  },
  foreign: {
    en: 'Only Indian numbers (+91) can be used.',
    mr: 'फक्त भारतीय नंबर (+91) वापरता येतात.',
    hi: 'केवल भारतीय नंबर (+91) इस्तेमाल हो सकते हैं।',
  },
  wrongLength: {
    en: 'A mobile number has 10 digits. This has {length}.',
    mr: 'मोबाइल नंबर 10 अंकी असतो. यात {length} अंक आहेत.',
    hi: 'मोबाइल नंबर में 10 अंक होते हैं। इसमें {length} हैं।',
  },
  notMobile: {
    en: 'A mobile number starts with 6, 7, 8 or 9.',
    mr: 'मोबाइल नंबर 6, 7, 8 किंवा 9 ने सुरू होतो.',
    hi: 'मोबाइल नंबर 6, 7, 8 या 9 से शुरू होता है।',
  },
  code: {
    en: 'Enter the 6-digit code.',
    mr: '6 अंकी कोड लिहा.',
    hi: '6 अंकों का कोड लिखें।',
  },
});

/** An Indian mobile number, however it was typed, in E.164 form. */
export const checkPhone: FieldRule<string> = (typed) => {
  const signs = compact(typed).replace(/^00/, '+');
  if (!/^\+?\d+$/.test(signs)) return reject(problems.notDigits);
  if (signs.startsWith('+') && !signs.startsWith('+91')) return reject(problems.foreign);
  // A bare 91 is the country only before ten more digits: 9123456789 is itself a number.
  const national = signs.replace(/^(\+91|0?91(?=\d{10}$))?(0(?=\d{10}$))?/, '');
  if (national.length !== 10) return reject(fill(problems.wrongLength, { length: national.length }));
  return /^[6-9]/.test(national) ? accept(`+91${national}`) : reject(problems.notMobile);
};

export const checkSignInCode: FieldRule<string> = (typed) => {
  const code = compact(typed);
  return /^\d{6}$/.test(code) ? accept(code) : reject(problems.code);
};

export const formatPhone = (phone: string): string => phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
