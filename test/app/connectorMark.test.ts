import fc from 'fast-check';
import { test } from 'vitest';
import { markOf } from '@/dev/trading/connector/marks';
import { connectorMarkOf } from '@/lib/labels/outbox';

test('an administrator is given the very comment that a connector looks for', () => {
  fc.assert(
    fc.property(fc.uuid({ version: 4 }), (id) => connectorMarkOf(id) === markOf(id)),
    { seed: 7 },
  );
});
