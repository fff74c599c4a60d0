import { categories, checkDescription, type Category } from '@shared/rules/request';
import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chips';
import { Inline, Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { TextField } from '@/components/ui/text-field';
import { categoryIcons } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { isSuggested, suggestions } from './suggestions.texts';
import { helpTexts as texts } from './texts';
import type { Wizard } from './use-wizard';

export function ProblemStep({ draft: { category, description }, incomplete, change }: Wizard): ReactNode {
  const say = useSay();
  const checked = checkDescription(description);
  const isOwn = !isSuggested(description);
  const choose = (option: Category): void =>
    change({ category: option, description: isOwn ? description : say(suggestions[option][0]) });
  const write = (phrase: string): void => {
    if (!description.includes(phrase))
      change({ description: isOwn ? `${description.trim()}\n${phrase}` : phrase });
  };

  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={say(texts.askProblem)}>
        {categories.map((option) => (
          <OptionRow
            key={option}
            icon={categoryIcons[option]}
            title={say(categoryNames[option])}
            selected={option === category}
            onPress={() => choose(option)}
          />
        ))}
      </Stack>
      {category && (
        <>
          <Inline wrap style={{ rowGap: 0 }}>
            {suggestions[category].slice(1).map((phrase) => (
              <Chip key={phrase.en} label={say(phrase)} onPress={() => write(say(phrase))} />
            ))}
          </Inline>
          <TextField
            multiline
            label={say(texts.description)}
            hint={say(texts.descriptionHint)}
            value={description}
            onChangeText={(typed) => change({ description: typed })}
            error={incomplete && !checked.ok ? say(checked.problem) : undefined}
          />
        </>
      )}
    </>
  );
}
