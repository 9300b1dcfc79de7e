import { expect, it } from 'vitest';

import { fr } from '@/lib/i18n/fr';

function listTexts(resource: object | string): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listTexts);
}

it('uses no-break spaces around French punctuation', () => {
  expect(listTexts(fr).filter((text) => / [?!:;»%]|« /.test(text))).toEqual([]);
});
