import { formatLastActivity } from '@/lib/formatting/format-last-activity';

test.each([
  ['2027-01-15T11:59:30', 'Just now'],
  ['2027-01-15T11:55:00', '5 minutes ago'],
  ['2027-01-14T23:00:00', 'Yesterday'],
  ['2027-01-02T09:00:00', 'Jan 2'],
  ['2026-12-18T09:00:00', 'Dec 18, 2026'],
])('formats %s as %s at noon on 2027-01-15', (isoDate, expected) => {
  expect(formatLastActivity(isoDate, new Date('2027-01-15T12:00:00'))).toBe(expected);
});
