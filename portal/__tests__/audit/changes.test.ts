import { describe, expect, it } from 'vitest';
import { listChanges } from '../../src/features/audit/changes';

describe('listChanges', () => {
  it('pairs symptoms by id, whatever their positions', () => {
    const before = { items: [{ symptomId: 'nausea', grade: 1 }] };
    const after = {
      items: [
        { symptomId: 'fever', grade: 1 },
        { symptomId: 'nausea', grade: 3 },
      ],
    };

    expect(listChanges(before, after)).toEqual([
      { path: ['items', 'fever', 'grade'], after: '1' },
      { path: ['items', 'nausea', 'grade'], before: '1', after: '3' },
    ]);
  });

  it('keeps a value that was removed', () => {
    expect(listChanges({ phone: '999' }, { phone: '' })).toEqual([
      { path: ['phone'], before: '999' },
    ]);
  });

  it('keeps zero and false', () => {
    expect(listChanges(undefined, { grade: 0, isActive: false })).toEqual([
      { path: ['grade'], after: '0' },
      { path: ['isActive'], after: 'false' },
    ]);
  });

  it('shows a list of plain values as one field', () => {
    expect(listChanges(['Grace'], ['Grace', 'Samir'])).toEqual([
      { path: [], before: 'Grace', after: 'Grace, Samir' },
    ]);
  });
});
