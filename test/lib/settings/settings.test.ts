import { getSettings, resetSettings, updateSettings } from '@/lib/settings/settings';
import { createTestContext } from '@/test/support/create-test-context';

const DEFAULT_SETTINGS = {
  telemetryOn: false,
  defaultMode: 'standard',
  cloudPolicy: 'ask',
  acknowledgedModelStatus: null,
};

test('starts with telemetry off, Standard mode and the policy "ask"', async () => {
  const { context } = await createTestContext();

  expect(await getSettings(context)).toEqual(DEFAULT_SETTINGS);
});

test('keeps both of two concurrent updates', async () => {
  const { context } = await createTestContext();

  await Promise.all([
    updateSettings(context, { cloudPolicy: 'never' }),
    updateSettings(context, { telemetryOn: true }),
  ]);

  expect(await getSettings(context)).toMatchObject({ cloudPolicy: 'never', telemetryOn: true });
});

test('returns an update that is still being written', async () => {
  const { context } = await createTestContext();

  const [, settings] = await Promise.all([
    updateSettings(context, { cloudPolicy: 'never' }),
    getSettings(context),
  ]);

  expect(settings.cloudPolicy).toBe('never');
});

test('keeps the policy "never" when another stored field is invalid', async () => {
  const { context, services } = await createTestContext();
  await services.keyValueStore.setItem('settings', '{"cloudPolicy":"never","defaultMode":7}');

  expect(await getSettings(context)).toEqual({ ...DEFAULT_SETTINGS, cloudPolicy: 'never' });
});

test.each(['{"telemetryOn":tr', 'null', '[]'])(
  'uses the defaults for the stored text %s',
  async (json) => {
    const { context, services } = await createTestContext();
    await services.keyValueStore.setItem('settings', json);

    expect(await getSettings(context)).toEqual(DEFAULT_SETTINGS);
  },
);

test('resets everything but the acknowledged model status', async () => {
  const { context } = await createTestContext();
  await updateSettings(context, { defaultMode: 'deepThink', acknowledgedModelStatus: 'ready' });

  await resetSettings(context);

  expect(await getSettings(context)).toEqual({
    ...DEFAULT_SETTINGS,
    acknowledgedModelStatus: 'ready',
  });
});
