import { createPdf } from '@/test/fixtures/create-pdf';

export const LATE_FEE_CLAUSE = 'A late fee of $75.00 applies to overdue rent.';

export const LEASE = `# Residential Lease

## Term

The lease starts on March 1, 2026 and runs for 12 months.

## Rent

The monthly rent is $1,800.00, due on the first day of each month.

${LATE_FEE_CLAUSE} The late fee starts on the sixth day of the month, because Landlord allows five days for bank transfers.

## Security deposit

Tenant shall pay a security deposit of $2,400.00 on signing.

## Animals

No animals may be kept on the premises.

## Repairs

Landlord bears the cost of capital improvements to the building. Landlord shall keep the plumbing, the heating and the wiring in good working order. Tenant shall report any defect to the management office promptly, and shall allow access to the workers who correct it. Tenant shall replace light bulbs and the batteries of smoke alarms.

## Termination

Either party may terminate this lease by giving 60 days written notice. Notice must be delivered by hand or by certified mail.
`;

export const PARKING_RULES =
  '# House rules\n\n## Quokkaville parking\n\nGuests may park in the Zanzibar garage for 48 hours.\n';

export function listNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Each section fills about one passage, and all of them match a question on pump maintenance. */
export function createManual(sectionCount: number) {
  const sections = listNumbers(sectionCount).map((section) =>
    listNumbers(8)
      .map(
        (step) =>
          `During pump maintenance at station ${section}, the technician inspects valve ${step} and records its pressure.`,
      )
      .join(' '),
  );
  return sections.join('\n\n');
}

export const MANUAL_QUESTION = 'What does the technician inspect during pump maintenance?';

export const REPORT_CONCLUSION = 'In conclusion, the council should rebuild the northern bridge.';

/** A PDF with one sentence per page, and the conclusion on the last. */
export function createReport(pageCount: number) {
  const pages = listNumbers(pageCount - 1).map((page) => [
    `The survey of district ${page} found ${page * 7} damaged street lamps along the roads.`,
  ]);
  return createPdf([...pages, [REPORT_CONCLUSION]]);
}

export function createOrdersCsv(rowCount: number) {
  const rows = listNumbers(rowCount).map(
    (row) => `A${1000 + row},Customer ${row},$${row * 3}.50,${row % 2 ? 'paid' : 'overdue'}`,
  );
  return ['Order,Customer,Price,Status', ...rows].join('\n');
}
