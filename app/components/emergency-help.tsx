import { phrases } from '@shared/phrase';
import { formatCoordinates } from '@shared/rules/coordinates';
import type { Point } from '@shared/rules/geo';
import { formatPhone } from '@shared/rules/phone';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { locateDevice, type Located } from '@/lib/device-position';
import { dial } from '@/lib/dial';
import { placeLink } from '@/lib/map-links';
import { shareOrCopy } from '@/lib/share';
import { Row, RowGroup } from './ui/row';

const texts = phrases({
  emergency: { en: 'Call 112', mr: '112 वर कॉल करा', hi: '112 पर कॉल करें' },
  emergencyFor: { en: 'Police, ambulance, fire', mr: 'पोलीस, रुग्णवाहिका, अग्निशमन', hi: 'पुलिस, एम्बुलेंस, दमकल' },
  highway: { en: 'Call 1033', mr: '1033 वर कॉल करा', hi: '1033 पर कॉल करें' },
  highwayFor: {
    en: 'Help on national highways',
    mr: 'राष्ट्रीय महामार्गांवर मदत',
    hi: 'राष्ट्रीय राजमार्गों पर मदद',
  },
  support: { en: 'Call support', mr: 'सपोर्टला कॉल करा', hi: 'सपोर्ट को कॉल करें' },
  share: { en: 'Share my coordinates', mr: 'माझे ठिकाण शेअर करा', hi: 'मेरी लोकेशन शेयर करें' },
  shareHint: { en: 'By SMS or any app', mr: 'SMS किंवा कोणत्याही ॲपने', hi: 'SMS या किसी भी ऐप से' },
  locating: { en: 'Finding where you are…', mr: 'तुमचे ठिकाण शोधत आहोत…', hi: 'आपकी लोकेशन खोज रहे हैं…' },
  denied: {
    en: 'Allow location for this app, then tap again.',
    mr: 'या ॲपला लोकेशनची परवानगी द्या आणि पुन्हा टॅप करा.',
    hi: 'इस ऐप को लोकेशन की अनुमति दें, फिर दोबारा टैप करें।',
  },
  unavailable: {
    en: 'No GPS signal. Move to open sky and tap again.',
    mr: 'GPS सिग्नल नाही. मोकळ्या जागी जाऊन पुन्हा टॅप करा.',
    hi: 'GPS सिग्नल नहीं है। खुली जगह में जाकर दोबारा टैप करें।',
  },
  message: {
    en: 'My vehicle has broken down. I am at {coordinates}: {link}',
    mr: 'माझी गाडी बंद पडली आहे. मी इथे आहे: {coordinates} {link}',
    hi: 'मेरी गाड़ी ख़राब हो गई है। मैं यहाँ हूँ: {coordinates} {link}',
  },
});

function ShareCoordinates({ point }: { point?: Point }): ReactNode {
  const say = useSay();
  const [located, setLocated] = useState<Located>();
  const share = useAction(async () => {
    const found: Located = point ? { ok: true, fix: { ...point, accuracyM: 0 } } : await locateDevice();
    setLocated(found);
    if (!found.ok) return;
    const place = { coordinates: formatCoordinates(found.fix), link: placeLink(found.fix) };
    void shareOrCopy(say(texts.message, place));
  });
  // The numbers stay in view, to be read out over a call.
  const known = point ?? (located?.ok ? located.fix : undefined);
  const hint = located?.ok === false ? texts[located.reason] : texts.shareHint;
  const subtitle = known ? formatCoordinates(known) : say(share.pending ? texts.locating : hint);
  return (
    <Row icon="share-location" tone="blue" title={say(texts.share)} subtitle={subtitle} onPress={share.run} />
  );
}

/** Ways to get help that need neither a sign-in nor data. Without `point`, it shares the device's position. */
export function EmergencyHelp({ point }: { point?: Point }): ReactNode {
  const say = useSay();
  const support = useService().data?.supportPhone;
  return (
    <RowGroup>
      <Row
        icon="emergency"
        tone="red"
        title={say(texts.emergency)}
        subtitle={say(texts.emergencyFor)}
        onPress={() => dial('112')}
      />
      <Row
        icon="add-road"
        tone="amber"
        title={say(texts.highway)}
        subtitle={say(texts.highwayFor)}
        onPress={() => dial('1033')}
      />
      {support ? (
        <Row
          icon="support-agent"
          tone="green"
          title={say(texts.support)}
          subtitle={formatPhone(support)}
          onPress={() => dial(support)}
        />
      ) : null}
      <ShareCoordinates point={point} />
    </RowGroup>
  );
}
