import { phrases } from '@shared/phrase';
import { useEffect, useState, type ReactNode } from 'react';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { areAlertsOn, setAlertSwitch, useAlertSwitch } from '@/lib/push/alert-switch';
import { localPush } from '@/lib/push/local-push';
import { systemPermission } from '@/lib/push/system-alerts';
import { updateProfile, useSession } from '@/lib/session';
import { onWake } from '@/lib/wake';
import { FailureBanner } from './ui/failure-banner';
import { Section } from './ui/layout';
import { Row, RowGroup } from './ui/row';
import { SwitchRow } from './ui/switch-row';

const texts = phrases({
  section: { en: 'Notifications', mr: 'सूचना', hi: 'सूचनाएँ' },
  alerts: { en: 'Alerts', mr: 'अलर्ट', hi: 'अलर्ट' },
  on: {
    en: 'A banner and a vibration for each update',
    mr: 'प्रत्येक अपडेटला बॅनर आणि व्हायब्रेशन',
    hi: 'हर अपडेट पर बैनर और वाइब्रेशन',
  },
  off: { en: 'Updates go only to the inbox', mr: 'अपडेट फक्त इनबॉक्समध्ये येतील', hi: 'अपडेट केवल इनबॉक्स में आएँगे' },
  allow: {
    en: 'Allow browser notifications',
    mr: 'ब्राउझरच्या सूचनांना परवानगी द्या',
    hi: 'ब्राउज़र सूचनाओं की अनुमति दें',
  },
  allowWhy: {
    en: 'To be alerted while this tab is hidden',
    mr: 'हा टॅब समोर नसतानाही अलर्ट मिळावेत म्हणून',
    hi: 'ताकि यह टैब सामने न होने पर भी अलर्ट मिलें',
  },
  sms: { en: 'Text messages', mr: 'एसएमएस', hi: 'एसएमएस' },
  smsWhy: {
    en: 'Key updates by SMS when the app is closed',
    mr: 'ॲप बंद असताना महत्त्वाचे अपडेट एसएमएसने',
    hi: 'ऐप बंद होने पर ज़रूरी अपडेट एसएमएस से',
  },
});

const blockedTexts = phrases({
  on: {
    en: 'Only while you look at this tab, since your browser blocks notifications',
    mr: 'ब्राउझरने सूचना बंद केल्यामुळे फक्त हा टॅब समोर असतानाच',
    hi: 'ब्राउज़र ने सूचनाएँ रोक रखी हैं, इसलिए केवल तब जब यह टैब सामने हो',
  },
  off: {
    en: 'Blocked by your browser. Switch on to see alerts inside the app.',
    mr: 'ब्राउझरने बंद केले आहेत. ॲपमध्ये अलर्ट दिसावेत म्हणून हे सुरू करा.',
    hi: 'ब्राउज़र ने रोक रखे हैं। ऐप के अंदर अलर्ट देखने के लिए इसे चालू करें।',
  },
});

/** The Settings section for alerts on this device, and for the account's text fallback. */
export function AlertSettings(): ReactNode {
  const say = useSay();
  const textAlerts = useSession(({ profile }) => profile?.textAlerts ?? false);
  const switchedOn = useAlertSwitch();
  const [permission, setPermission] = useState(systemPermission);
  useEffect(() => onWake(() => setPermission(systemPermission())), []);

  const setAlerts = useAction(async (on: boolean) =>
    on ? setPermission(await localPush.register()) : setAlertSwitch(false),
  );
  const setTexts = useAction((on: boolean) => updateProfile({ textAlerts: on }));
  const alertsOn = areAlertsOn(switchedOn, permission);
  const standing = permission === 'denied' ? blockedTexts : texts;

  return (
    <Section title={say(texts.section)}>
      <RowGroup>
        <SwitchRow
          icon="notifications"
          title={say(texts.alerts)}
          subtitle={say(standing[alertsOn ? 'on' : 'off'])}
          value={alertsOn}
          onChange={setAlerts.run}
        />
        {alertsOn && permission === 'undecided' && (
          <Row
            icon="open-in-browser"
            tone="blue"
            title={say(texts.allow)}
            subtitle={say(texts.allowWhy)}
            onPress={() => setAlerts.run(true)}
          />
        )}
        <SwitchRow
          icon="sms"
          tone="green"
          title={say(texts.sms)}
          subtitle={say(texts.smsWhy)}
          value={textAlerts}
          disabled={setTexts.pending}
          onChange={setTexts.run}
        />
      </RowGroup>
      <FailureBanner failure={setAlerts.error ?? setTexts.error} />
    </Section>
  );
}
