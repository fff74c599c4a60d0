import { anyOf, cue } from './cues';

const asking =
  anyOf(`safe*, driv*, rid(?:e|ing), serious, dangerous, cause*, why, mean*, fix*, repair*, continue, chala*,
  chalv*, चला*, चालव*, सुरक्षित, कारण*, गंभीर, मतलब, अर्थ`);

const filler =
  anyOf(`a, an, the, i, we, me, my, you, it, its, this, that, is, are, am, be, do, does, did, can, could, should,
  may, will, would, to, of, on, in, for, with, and, or, so, but, then, now, still, keep, very, how, what, whats, far, long,
  home, car, bike, scooter, vehicle, code, problem, ok, okay, thanks, thank, much, please, pls, sir, hi, hello, yes, kya, kay, ka,
  kaise, hai, aahe, ahe, main, mai, mi, hu, hun, hoon, sak(?:ta|ti|te), shak*, ye, yeh, he, gadi, gaadi, क्या, काय, का, कैसे, है,
  आहे, मैं, मी, हूं, सकत*, शकत*, यह, ये, हे, इसका, याचा, याचे, गाडी, ठीक, धन्यवाद, पुढे, आगे`);

const ASKING = cue(asking);
const PLAIN_WORD = cue(asking, filler);

/** Simplified text with nothing new to tell, such as "ok thanks". */
export const isSmallTalk = (words: string): boolean =>
  words === '' || words.split(' ').every((word) => PLAIN_WORD.test(word));

/** "Can I drive?" asks about the last subject. "The axle went, can I drive?" does not. */
export const asksMore = (words: string): boolean => ASKING.test(words) && isSmallTalk(words);
