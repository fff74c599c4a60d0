import type { FieldRule } from '@shared/rules/checked';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useSay } from '@/hooks/use-say';
import type { Failure } from './failure-banner';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values>;
  /** The same as the field's name on the server. */
  name: FieldPathByValue<Values, string>;
  /** The rule that the server runs too. The form keeps the text as typed. */
  rule: FieldRule<unknown>;
  /** The last submit's error. It shows here when it blames this field, until the text changes. */
  failure?: Failure | null;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { control, name, rule, failure, onChangeText, ...rest } = props;
  const say = useSay();
  const [answered, setAnswered] = useState<Failure | null>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (typed) => rule(typed).ok } });
  // Worded on each render, so that the message follows both the text and the language.
  const checked = fieldState.invalid ? rule(value) : undefined;
  const refusal = failure !== answered && failure?.field === name ? failure.message : undefined;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      error={checked?.ok === false ? say(checked.problem) : refusal}
      onBlur={onBlur}
      onChangeText={(typed) => {
        setAnswered(failure);
        onChange(typed);
        onChangeText?.(typed);
      }}
    />
  );
}
