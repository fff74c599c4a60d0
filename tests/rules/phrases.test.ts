import { readFileSync } from 'node:fs';
import { languages, say } from '@shared/phrase';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { filesUnder, inProject } from '../../scripts/lib/project';

type Found = { file: string; phrase: { en: string; mr: string; hi: string } };

/** Most catalogues are private to files that need a phone or a database, so they are parsed and not imported. */
function phrasesIn(file: string): Found[] {
  const found: Found[] = [];
  function visit(node: ts.Node): void {
    if (ts.isObjectLiteralExpression(node)) {
      const entries = node.properties.flatMap((property) =>
        ts.isPropertyAssignment(property) && ts.isStringLiteralLike(property.initializer)
          ? [[property.name.getText(), property.initializer.text]]
          : [],
      );
      const phrase = Object.fromEntries(entries);
      if (languages.every((language) => language in phrase)) found.push({ file, phrase });
    }
    node.forEachChild(visit);
  }
  visit(ts.createSourceFile(file, readFileSync(inProject(file), 'utf8'), ts.ScriptTarget.Latest, true));
  return found;
}

const sources = [
  ...filesUnder('app', ['node_modules', 'tests']),
  ...filesUnder('server'),
  ...filesUnder('shared'),
];
const all = sources.filter((file) => /\.tsx?$/.test(file)).flatMap(phrasesIn);

const blanksOf = (text: string) => [...new Set(text.match(/(?<=\{)\w+(?=\})/g))].sort();

test('every phrase says each of its values, and leaves no blank, in all three languages', () => {
  const faults = all.flatMap(({ file, phrase }) => {
    const blanks = blanksOf(phrase.en);
    const values = Object.fromEntries(blanks.map((name) => [name, `«${name}»`]));
    return languages.flatMap((language) => {
      const said = say(
        language,
        phrase as { en: '{any}'; mr: string; hi: string },
        values as { any: string },
      );
      const right =
        said.trim() !== '' && !/[{}]/.test(said) && blanks.every((name) => said.includes(`«${name}»`));
      return right ? [] : [`${file} (${language}): ${said}`];
    });
  });
  expect(all.length).toBeGreaterThan(100);
  expect(faults).toEqual([]);
});

test('no Marathi or Hindi sentence is left in English', () => {
  const untranslated = all.filter(
    ({ phrase }) =>
      /[a-z]{3,} [a-z]{3,}/.test(phrase.en) &&
      ![phrase.mr, phrase.hi].every((text) => /\p{Script=Devanagari}/u.test(text)),
  );
  expect(untranslated).toEqual([]);
});
