import type { Thing } from '../types';

export function serialiseListing(children: Thing[], after: string | null = null): Thing {
  return {
    kind: 'Listing',
    data: { after, before: null, dist: children.length, modhash: '', children },
  };
}
