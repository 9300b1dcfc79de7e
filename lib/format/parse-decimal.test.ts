import { expect, it } from 'vitest';

import { parseDecimal } from '@/lib/format/parse-decimal';

it.each(['17,5', ' 17.5 ', '17.50'])('parses "%s" as 17.5', (text) => {
  expect(parseDecimal(text)).toBe(17.5);
});

it.each(['', ',', '-3', '1e3', '17 km', '1.234,5'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
