import type { Plan } from '@shared/api/billing';
import { checkBenefits, checkPlanName, checkProductId, periods } from '@shared/rules/plan';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { confirmDiscard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { periodTexts } from '@/lib/plan';
import { toast } from '@/lib/toast';
import { editorTexts as texts } from './plan-editor.texts';

type Values = Pick<Plan, 'name' | 'period' | 'storeProductId'> & { benefits: string };

const blank: Values = { name: '', period: 'month', benefits: '', storeProductId: '' };

export function PlanForm({ plan, onClose }: { plan?: Plan; onClose: () => void }): ReactNode {
  const say = useSay();
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: plan ? { ...plan, benefits: plan.benefits.join('\n') } : blank,
  });
  const { field: period } = useController({ control, name: 'period' });
  const { isDirty } = formState;
  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  const saving = useAction(async (values: Values) => {
    const body = { ...values, benefits: values.benefits.split('\n') };
    await (plan
      ? api('PATCH /operator/plans/:planId', { params: { planId: plan.id }, body })
      : api('POST /operator/plans', { body }));
    toast(say(commonTexts.saved));
    onClose();
  });
  const field = { control, failure: saving.error };

  const footer = (
    <>
      <FailureBanner failure={saving.error} fields={['name', 'benefits', 'storeProductId']} />
      <SubmitButton
        label={say(commonTexts.save)}
        loading={saving.pending}
        onPress={handleSubmit((values) => saving.run(values))}
      />
    </>
  );
  return (
    <Sheet visible onClose={close} title={say(plan ? texts.edit : texts.add)} footer={footer}>
      <FormField {...field} name="name" rule={checkPlanName} label={say(texts.name)} />
      <Segments
        field
        label={say(texts.period)}
        options={periods.map((value) => ({ value, label: say(periodTexts[value]) }))}
        value={period.value}
        onChange={period.onChange}
      />
      <FormField
        {...field}
        name="benefits"
        rule={checkBenefits}
        label={say(texts.benefits)}
        hint={say(texts.benefitsHint)}
        multiline
      />
      <FormField
        {...field}
        name="storeProductId"
        rule={checkProductId}
        label={say(texts.product)}
        hint={say(texts.productHint)}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
