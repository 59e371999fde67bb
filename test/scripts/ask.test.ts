import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createLeaseFiles, TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

function runAskScript(scriptArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', 'scripts/ask.ts', ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

it('prints one JSON line per question', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'Lease.pdf');
  writeFileSync(filePath, (await createLeaseFiles())['Lease.pdf']);
  const questions = ['--question', TERMINATION_QUESTION, '--question', 'Who won the World Cup?'];

  const { stdout } = runAskScript(['--json', ...questions, filePath]);

  const [answer, abstention] = stdout.split('\n', 2).map((line) => JSON.parse(line));
  expect(answer).toEqual({
    text: `${TERMINATION_CLAUSE} [S1]`,
    abstained: false,
    route: 'onDevice',
    verification: 'verified',
    retrievalQuality: 'strong',
    modelCallCount: 2,
    citations: [
      {
        label: 'S1',
        fileName: 'Lease.pdf',
        page: 2,
        passageText: expect.stringContaining(TERMINATION_CLAUSE),
      },
    ],
  });
  expect(abstention).toMatchObject({ abstained: true, route: 'none', modelCallCount: 0 });
});

it('prints its usage and fails for an unknown mode', () => {
  const { status, stderr } = runAskScript(['--mode', 'fast', '--question', 'Why?', 'a.txt']);

  expect(status).toBe(1);
  expect(stderr).toMatch(/^Usage: /);
});
