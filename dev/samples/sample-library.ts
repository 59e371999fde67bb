/** Fictional files in dev/public/samples/, which the dev server serves from /samples/. */
export const SAMPLE_LIBRARY = {
  name: 'Apartment',
  fileNames: ['Lease agreement.pdf', 'Addendum scan.jpg', 'House rules.docx', 'Walkthrough.ogg'],
};
