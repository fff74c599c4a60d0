import { phrases, type Phrase } from '@shared/phrase';
import type { Obstacle } from '@shared/rules/dispatch';

export const dispatchTexts = phrases({
  title: { en: 'Dispatch', mr: 'नेमणूक', hi: 'मैकेनिक भेजें' },
  mechanics: { en: 'Who can get there first', mr: 'सर्वात आधी कोण पोहोचू शकेल', hi: 'सबसे पहले कौन पहुँच सकता है' },
  excluded: { en: 'Cannot be sent', mr: 'पाठवता येणार नाहीत', hi: 'भेजे नहीं जा सकते' },
  nobody: { en: 'No eligible mechanic', mr: 'पात्र मेकॅनिक नाही', hi: 'कोई योग्य मैकेनिक नहीं' },
  nobodyWhy: {
    en: 'Add or verify one for this region and vehicle type.',
    mr: 'या क्षेत्रासाठी आणि वाहन प्रकारासाठी मेकॅनिक जोडा किंवा पडताळा.',
    hi: 'इस क्षेत्र और वाहन प्रकार के लिए मैकेनिक जोड़ें या सत्यापित करें।',
  },
  openTeam: { en: 'Open Team', mr: 'टीम उघडा', hi: 'टीम खोलें' },
  best: { en: 'Best', mr: 'सर्वोत्तम', hi: 'सबसे सही' },
  onDuty: { en: 'On duty', mr: 'ड्युटीवर', hi: 'ड्यूटी पर' },
  offDuty: { en: 'Off duty', mr: 'ड्युटीवर नाही', hi: 'ड्यूटी पर नहीं' },
  hadIt: { en: 'Left this job', mr: 'हे काम सोडले होते', hi: 'यह काम छोड़ा था' },
  free: { en: 'No jobs', mr: 'काम नाही', hi: 'कोई काम नहीं' },
  oneJob: { en: '1 job', mr: '1 काम', hi: '1 काम' },
  jobs: { en: '{count} jobs', mr: '{count} कामे', hi: '{count} काम' },
  arrivesIn: { en: 'There in {duration}', mr: 'पोहोचण्यास {duration}', hi: 'पहुँचने में {duration}' },
  roughly: { en: 'There in about {duration}', mr: 'पोहोचण्यास सुमारे {duration}', hi: 'पहुँचने में लगभग {duration}' },
  noEta: { en: 'No position, so no ETA', mr: 'ठिकाण नाही, म्हणून अंदाज नाही', hi: 'लोकेशन नहीं, इसलिए अनुमान नहीं' },
  busyFor: { en: 'free in {duration}', mr: 'मोकळे होण्यास {duration}', hi: 'खाली होने में {duration}' },
  seen: { en: 'seen {age}', mr: 'ठिकाण {age}', hi: 'लोकेशन {age}' },
  assign: { en: 'Assign', mr: 'नेमा', hi: 'सौंपें' },
  assignName: { en: 'Assign {name}', mr: 'नेमा: {name}', hi: 'सौंपें: {name}' },
  isOffDuty: { en: '{name} is off duty', mr: '{name} ड्युटीवर नाहीत', hi: '{name} ड्यूटी पर नहीं हैं' },
  isOffDutyWhy: {
    en: 'They may not see the job. Ring them if you assign it.',
    mr: 'त्यांना हे काम कदाचित दिसणार नाही. नेमल्यास त्यांना कॉल करा.',
    hi: 'शायद उन्हें यह काम न दिखे। सौंपें तो उन्हें कॉल करें।',
  },
  assignAnyway: { en: 'Assign anyway', mr: 'तरीही नेमा', hi: 'फिर भी सौंपें' },
  notAcknowledged: { en: 'Not acknowledged yet', mr: 'अजून पोच दिली नाही', hi: 'अभी पुष्टि नहीं की' },
  acknowledged: { en: 'Acknowledged {time}', mr: 'पोच दिली: {time}', hi: 'पुष्टि की: {time}' },
  stepIn: { en: 'Step in', mr: 'हस्तक्षेप करा', hi: 'दखल दें' },
  reassign: { en: 'Reassign', mr: 'दुसऱ्याला द्या', hi: 'किसी और को सौंपें' },
  keep: { en: 'Keep this mechanic', mr: 'हाच मेकॅनिक ठेवा', hi: 'यही मैकेनिक रखें' },
  reassignTo: { en: 'Reassign to {name}', mr: '{name} यांना द्या', hi: '{name} को सौंपें' },
  outcome: { en: 'Outcome', mr: 'निकाल', hi: 'नतीजा' },
});

/** What an operator can do to a request, by the status that it leads to. */
export const stepNames = phrases({
  en_route: { en: 'Mark en route', mr: '“वाटेत” नोंदवा', hi: '“रास्ते में” दर्ज करें' },
  arrived: { en: 'Mark arrived', mr: '“पोहोचले” नोंदवा', hi: '“पहुँच गए” दर्ज करें' },
  in_progress: { en: 'Mark working', mr: '“काम सुरू” नोंदवा', hi: '“काम जारी” दर्ज करें' },
  completed: { en: 'Close job', mr: 'काम बंद करा', hi: 'काम बंद करें' },
  requested: { en: 'Unassign', mr: 'नेमणूक मागे घ्या', hi: 'काम वापस लें' },
  cancelled: { en: 'Cancel request', mr: 'विनंती रद्द करा', hi: 'अनुरोध रद्द करें' },
});

export const usualReasons = phrases({
  phoneDead: { en: 'Mechanic’s phone is off', mr: 'मेकॅनिकचा फोन बंद आहे', hi: 'मैकेनिक का फ़ोन बंद है' },
  confirmed: { en: 'Confirmed by phone', mr: 'फोनवर खात्री केली', hi: 'फ़ोन पर पुष्टि की' },
  noAnswer: { en: 'Mechanic not answering', mr: 'मेकॅनिक फोन उचलत नाही', hi: 'मैकेनिक फ़ोन नहीं उठा रहा' },
  late: { en: 'Mechanic is running late', mr: 'मेकॅनिकला उशीर होत आहे', hi: 'मैकेनिक को देर हो रही है' },
  customerAsked: { en: 'Customer asked', mr: 'ग्राहकाने सांगितले', hi: 'ग्राहक ने कहा' },
  unreachable: { en: 'Customer unreachable', mr: 'ग्राहकाशी संपर्क होत नाही', hi: 'ग्राहक से संपर्क नहीं हो रहा' },
});

export const obstacleNames = phrases({
  unverified: { en: 'Not verified', mr: 'पडताळणी नाही', hi: 'सत्यापित नहीं' },
  vehicle_type: { en: 'Other vehicle type', mr: 'वेगळा वाहन प्रकार', hi: 'दूसरा वाहन प्रकार' },
  other_region: { en: 'Other region', mr: 'वेगळे क्षेत्र', hi: 'दूसरा क्षेत्र' },
}) satisfies Record<Obstacle, Phrase>;
