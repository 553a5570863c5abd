import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { safeFileName } from '@/domain/media/files';
import { holds } from '../support/property';

test('any title makes a file name that stays in its folder, fits, and keeps its extension', () => {
  const part = fc.oneof(fc.constantFrom('../', '\\', ':', '\n', '\u202E'), fc.string({ unit: 'binary' }));
  holds(
    fc.property(fc.array(part, { maxLength: 40, size: 'max' }), (parts) => {
      const name = safeFileName(`${parts.join('')}x.pdf`);
      assert.match(name, /^(?!\.)[^/\\:\n\u202E]+\.pdf$/);
      assert.ok(Buffer.byteLength(name) <= 255);
    }),
  );
});
