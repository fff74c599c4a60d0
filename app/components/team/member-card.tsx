import type { TeamMember } from '@shared/api/team';
import { formatPhone } from '@shared/rules/phone';
import { vehicleTypeNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Stack } from '@/components/ui/layout';
import { Row, RowGroup, type RowContentProps } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useLanguage } from '@/lib/language';
import { dispatchTexts } from '@/components/console/dispatch.texts';
import { teamTexts as texts } from './team.texts';
import { describeLoad } from '@/components/console/wording';

interface MemberCardProps extends Pick<RowContentProps, 'trailing'> {
  member: TeamMember;
  onPress?: () => void;
}

/** A mechanic, with the switch that verifies them. */
export function MemberCard({ member, ...row }: MemberCardProps): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const { id, name, phone, verified, regionName, vehicleTypes, onDuty, jobs, rating } = member;

  const verify = useAction(async (wanted: boolean) => {
    const question = {
      title: say(texts.withdraw),
      message: say(texts.withdrawWhy, { name }),
      confirmLabel: say(texts.withdraw),
      destructive: true,
    };
    if (wanted || jobs === 0 || (await confirm(question)))
      await api('PATCH /operator/mechanics/:id', { params: { id }, body: { verified: wanted } });
  });

  const posting = [regionName, ...vehicleTypes.map((type) => say(vehicleTypeNames[type]))].join(' · ');
  const standing = [
    say(onDuty ? dispatchTexts.onDuty : dispatchTexts.offDuty),
    describeLoad(language, jobs),
    rating !== null && `★ ${rating.toFixed(1)}`,
  ];
  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <RowGroup>
        <Row
          {...row}
          leading={<Avatar name={name} tone={onDuty ? 'green' : 'neutral'} />}
          title={name}
          subtitle={[formatPhone(phone), posting, standing.filter(Boolean).join(' · ')].join('\n')}
        />
        <SwitchRow title={say(texts.verified)} value={verified} onChange={verify.run} />
      </RowGroup>
      <FailureBanner failure={verify.error} />
    </Stack>
  );
}
