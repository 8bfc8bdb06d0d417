import fc from 'fast-check';
import { EMPTY_ROSTER, mergeRosters, withMember, without } from '@/domain/roster';

const member = (id) => ({ id, edits: 0, name: id, address: '', pin: id, mac: id });
const idsOf = ({ members }) => members.map(({ id }) => id).sort();

test('removals stay bounded, and a phone that was away through any number of them brings no device back', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 150, maxLength: 200 }), fc.nat(149), (keeps, leftAt) => {
      let roster = withMember(EMPTY_ROSTER, member('first'));
      let away = roster;
      keeps.forEach((isKept, step) => {
        roster = withMember(roster, member(`device ${step}`));
        if (step === leftAt) away = roster;
        if (!isKept || step % 3 > 0) roster = without(roster, [`device ${step}`]);
      });
      expect(roster.removedIds.length).toBeLessThanOrEqual(64);
      expect(idsOf(mergeRosters(away, roster))).toEqual(idsOf(roster));
      expect(mergeRosters(roster, away)).toBe(roster);
    }),
    { seed: 1, numRuns: 20 },
  );
});
