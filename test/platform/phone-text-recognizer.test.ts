import { phone } from '@/test/platform/mocks/mock-phone';

import { phoneTextRecognizer } from '@/platform/phone-text-recognizer';

import { createCodedError } from './mocks/mock-emitter';

const LINE = { text: 'Rent', confidence: 0.9, left: 0.25, top: 0.5, right: 0.75, bottom: 0.625 };

function recognizePage(fileType: 'image' | 'pdf') {
  return phoneTextRecognizer.recognizePage({ fileUri: 'file:///scan', fileType, pageIndex: 2 });
}

test('converts the edges of each line to a box', async () => {
  const page = { aspectRatio: 0.75, pageCount: 3 };
  phone.textRecognizer.recognizePdfPage.mockResolvedValue({ ...page, lines: [LINE] });

  const box = { x: 0.25, y: 0.5, width: 0.5, height: 0.125 };
  expect(await recognizePage('pdf')).toEqual({
    kind: 'success',
    value: { ...page, lines: [{ text: 'Rent', confidence: 0.9, box }] },
  });
});

test('clips a box that exceeds the page', async () => {
  const lines = [{ ...LINE, left: -0.1, top: -0.1, right: 1.1, bottom: 1.1 }];
  phone.textRecognizer.recognizeImage.mockResolvedValue({ aspectRatio: 1, pageCount: 1, lines });

  expect(await recognizePage('image')).toMatchObject({
    value: { lines: [{ box: { x: 0, y: 0, width: 1, height: 1 } }] },
  });
});

test.each([
  ['image', 'ERR_UNSUPPORTED_IMAGE', 'unsupportedImage'],
  ['image', 'ERR_UNEXPECTED', 'recognitionFailed'],
  ['pdf', 'ERR_UNSUPPORTED_IMAGE', 'recognitionFailed'],
] as const)('maps an %s error %s to %s', async (fileType, code, reason) => {
  phone.textRecognizer.recognizeImage.mockRejectedValue(createCodedError(code));
  phone.textRecognizer.recognizePdfPage.mockRejectedValue(createCodedError(code));

  expect(await recognizePage(fileType)).toEqual({ kind: 'failure', reason });
});
