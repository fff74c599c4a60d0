import { fill, inEveryLanguage, phrases, say } from '@shared/phrase';
import type { Status } from '@shared/rules/status';
import { statusNames } from '@shared/texts/request';
import { conflict, invalid, notFound, type Refusal } from '../core/errors';

const texts = phrases({
  notCovered: { en: 'Not yet available here.', mr: 'येथे अजून सेवा उपलब्ध नाही.', hi: 'यहाँ अभी सेवा उपलब्ध नहीं है।' },
  otherRegion: {
    en: 'The pin must stay in the same city. To move further, cancel and ask again.',
    mr: 'पिन त्याच शहरात हवा. आणखी दूर हलवायचा असल्यास विनंती रद्द करून पुन्हा करा.',
    hi: 'पिन उसी शहर में रहना चाहिए। और दूर ले जाना हो तो रद्द करके फिर अनुरोध करें।',
  },
  openRequest: { en: 'A request is already open.', mr: 'एक विनंती आधीच सुरू आहे.', hi: 'एक अनुरोध पहले से चालू है।' },
  noVehicle: {
    en: 'That vehicle is no longer saved. Choose another.',
    mr: 'ते वाहन आता जतन केलेले नाही. दुसरे निवडा.',
    hi: 'वह वाहन अब सेव नहीं है। दूसरा चुनें।',
  },
  badTransition: {
    en: 'This cannot be done now: the request is “{status}”.',
    mr: 'हे आत्ता करता येणार नाही: विनंतीची स्थिती “{status}” आहे.',
    hi: 'यह अभी नहीं हो सकता: अनुरोध की स्थिति “{status}” है।',
  },
  oldTap: {
    en: 'That tap was made before the job was last assigned.',
    mr: 'हे काम शेवटचे नेमले जाण्यापूर्वी ते बटण दाबले होते.',
    hi: 'वह बटन यह काम आख़िरी बार सौंपे जाने से पहले दबाया गया था।',
  },
  busy: {
    en: 'Another job is under way. Finish it first.',
    mr: 'दुसरे काम सुरू आहे. ते आधी पूर्ण करा.',
    hi: 'दूसरा काम चल रहा है। पहले उसे पूरा करें।',
  },
  reason: { en: 'Give a reason.', mr: 'कारण लिहा.', hi: 'कारण लिखें।' },
  notEligible: {
    en: 'Only a verified mechanic of this region and vehicle type can be sent.',
    mr: 'या विभागातील आणि या वाहन प्रकाराचा पडताळलेला मेकॅनिकच पाठवता येतो.',
    hi: 'इस क्षेत्र और वाहन प्रकार का सत्यापित मैकेनिक ही भेजा जा सकता है।',
  },
  alreadyAssigned: {
    en: '{name} already has this job.',
    mr: 'हे काम आधीच {name} यांच्याकडे आहे.',
    hi: 'यह काम पहले से {name} के पास है।',
  },
  alreadyRated: {
    en: 'This job has been rated.',
    mr: 'या कामाला रेटिंग दिले आहे.',
    hi: 'इस काम को रेटिंग दी जा चुकी है।',
  },
});

export const notCovered = (): Refusal => conflict('not_covered', texts.notCovered);
export const otherRegion = (): Refusal => conflict('not_covered', texts.otherRegion);
export const openRequest = (): Refusal => conflict('open_request', texts.openRequest);
export const noSuchVehicle = (): Refusal => notFound(texts.noVehicle, 'vehicleId');
export const oldTap = (): Refusal => conflict('bad_transition', texts.oldTap);
export const mechanicBusy = (): Refusal => conflict('mechanic_busy', texts.busy);
export const reasonNeeded = (): Refusal => invalid(texts.reason, 'reason');
export const notEligible = (): Refusal => conflict('not_eligible', texts.notEligible);
export const alreadyRated = (): Refusal => conflict('already_rated', texts.alreadyRated);
export const alreadyAssigned = (name: string): Refusal =>
  conflict('already_assigned', fill(texts.alreadyAssigned, { name }));

export const badTransition = (status: Status): Refusal =>
  conflict(
    'bad_transition',
    inEveryLanguage((language) =>
      say(language, texts.badTransition, { status: statusNames[status][language] }),
    ),
  );
