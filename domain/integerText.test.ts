import { expect, test } from 'vitest';

import { integerTextSchema } from './integerText';

test.each(['1200', ' 1200 ', '1.200', '1,200', '1 200'])('reads "%s" as 1200', (text) => {
  expect(integerTextSchema.parse(text)).toBe(1200);
});

test.each(['12,5', '1.20', '-3', '1e3', 'ten', '1,200.000'])('reads "%s" as NaN', (text) => {
  expect(integerTextSchema.parse(text)).toBeNaN();
});
