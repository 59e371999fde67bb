import { createRun, layOutTestPage } from './lay-out-test-pages';

const RAISED_CENTER_Y = 197;
const LOWERED_CENTER_Y = 203;
const SCRIPT_STYLE = { fontSize: 7 };

async function layOutScript(baseText: string, scriptTexts: string[], centerY: number) {
  const runs = [createRun(baseText, 50, 200)];
  for (const text of scriptTexts)
    runs.push(createRun(text, runs.at(-1)!.right, centerY, SCRIPT_STYLE));
  return (await layOutTestPage(runs)).text;
}

test.each([
  ['3×10', ['–9'], '3×10⁻⁹'],
  ['10', ['−', '12'], '10⁻¹²'],
  ['10', ['+3'], '10⁺³'],
  ['10', ['0.5'], '10^0.5'],
  ['2', ['n'], '2^n'],
  ['4.5%', ['2'], '4.5%²'],
  ['85 m', ['2'], '85 m²'],
  ['1', ['st'], '1st'],
])('writes %s with the superscript %j as %s', async (baseText, scriptTexts, expectedText) => {
  expect(await layOutScript(baseText, scriptTexts, RAISED_CENTER_Y)).toBe(expectedText);
});

test.each([
  ['101', '101₂'],
  ['CO', 'CO2'],
])('writes %s with the subscript 2 as %s', async (baseText, expectedText) => {
  expect(await layOutScript(baseText, ['2'], LOWERED_CENTER_Y)).toBe(expectedText);
});

test('keeps a small raised number after a word space as a value', async () => {
  const runs = [createRun('Total', 50, 200), createRun('250', 79, RAISED_CENTER_Y, SCRIPT_STYLE)];

  expect((await layOutTestPage(runs)).text).toBe('Total 250');
});
