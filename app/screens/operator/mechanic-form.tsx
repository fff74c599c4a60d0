import type { ReactNode } from 'react';
import { MemberForm } from '@/components/team/member-form';
import { teamTexts as texts } from '@/components/team/team.texts';
import { NotLoaded } from '@/components/loaded';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import type { ScreenProps } from '@/lib/navigation';

export default function MechanicForm({ route }: ScreenProps<'mechanic-form'>): ReactNode {
  const say = useSay();
  const id = route.params?.mechanicId;
  const member = useResource('GET /operator/mechanics/:id', id ? { params: { id } } : null, {
    cached: false,
  });
  if (!id || member.data) return <MemberForm key={id} member={member.data} />;
  return (
    <Screen title={say(texts.mechanic)}>
      <NotLoaded resource={member} />
    </Screen>
  );
}
