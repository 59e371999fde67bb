import { act, screen } from '@testing-library/react-native';

import { spendMaximumUse } from '@/lib/plans/maximum-usage';
import { createNumberedFiles } from '@/test/support/library-runtime';
import { renderApp, type AppSetup } from '@/test/support/render-app';
import { chooseMenuItem, pressButton, pressControl } from '@/test/support/user-actions';

const DAY_MS = 86_400_000;

async function openPlans(setup?: AppSetup) {
  const app = await renderApp(setup);
  await chooseMenuItem('Menu', 'Plans');
  await screen.findByText('Current plan');
  return app;
}

function findCurrentPlan(planName: string) {
  return screen.findByRole('heading', { name: planName });
}

describe('usage', () => {
  test('is shown against each limit', async () => {
    await openPlans({ files: createNumberedFiles(2), prepareData: spendMaximumUse });

    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('resets the Maximum count at midnight while the screen is open', async () => {
    const { clock } = await openPlans({ prepareData: spendMaximumUse });

    await act(async () => clock.advanceTime(DAY_MS));

    expect(await screen.findByText('0 of 3')).toBeOnTheScreen();
  });

  test('says how many documents to delete after a downgrade', async () => {
    const { options } = await openPlans({
      files: createNumberedFiles(7),
      options: { storePlan: 'proMonthly' },
    });

    options.setState({ storePlan: 'free' });

    expect(await screen.findByText(/still works. Upgrade, or delete 3,/)).toBeOnTheScreen();
  });
});

describe('limit notice', () => {
  test('names the limit that opened Plans', async () => {
    await renderApp({ files: {} });
    await screen.findByText('Apartment');

    await pressButton('New library');

    expect(await screen.findByText(/^Free holds 1 library/)).toBeOnTheScreen();
  });

  test('disappears after an upgrade', async () => {
    await renderApp({ files: {} });
    await screen.findByText('Apartment');
    await pressButton('New library');

    await pressButton('Get Pro yearly');

    await findCurrentPlan('Pro yearly');
    expect(screen.queryByText(/to create another/)).toBeNull();
  });
});

describe('purchase', () => {
  test('makes the selected product the current plan', async () => {
    await openPlans();

    await pressControl('radio', /^Pro monthly, \$4\.99 a month/);
    await pressButton('Get Pro monthly');

    expect(await findCurrentPlan('Pro monthly')).toBeOnTheScreen();
  });

  test('shows no error when cancelled', async () => {
    await openPlans({ options: { purchaseOutcome: 'cancelled' } });

    await pressButton('Get Pro yearly');

    await screen.findByRole('button', { name: 'Get Pro yearly', disabled: false });
    expect(screen.queryByText(/didn’t go through/)).toBeNull();
  });

  test('explains a failure', async () => {
    await openPlans({ options: { purchaseOutcome: 'failed' } });

    await pressButton('Get Pro yearly');

    expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  test('stays on Free with a notice while pending', async () => {
    await openPlans({ options: { purchaseOutcome: 'pending' } });

    await pressButton('Get Pro yearly');

    expect(await screen.findByText(/starts once the store approves/)).toBeOnTheScreen();
    expect(await findCurrentPlan('Free')).toBeOnTheScreen();
  });

  test('replaces the pending notice with the plan when the store approves', async () => {
    const { options } = await openPlans({ options: { purchaseOutcome: 'pending' } });
    await pressButton('Get Pro yearly');

    options.setState({ storePlan: 'proYearly' });

    expect(await findCurrentPlan('Pro yearly')).toBeOnTheScreen();
    expect(screen.queryByText(/starts once the store approves/)).toBeNull();
  });
});

describe('paid plan', () => {
  test('warns a subscriber that Lifetime does not cancel Pro', async () => {
    await openPlans({ options: { storePlan: 'proMonthly' } });

    expect(await screen.findByText(/^Buying Lifetime doesn’t end Pro/)).toBeOnTheScreen();
  });

  test('opens the subscription page of the store', async () => {
    const { services } = await openPlans({ options: { storePlan: 'proMonthly' } });
    const openSubscriptionSettings = jest.spyOn(services.billing, 'openSubscriptionSettings');

    await pressButton('Manage subscriptions');

    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  test('offers no product on Lifetime', async () => {
    await openPlans({ options: { storePlan: 'lifetime' } });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('restore', () => {
  test('applies the plan that the store returns', async () => {
    const { services } = await openPlans();
    jest
      .spyOn(services.billing, 'restorePurchases')
      .mockResolvedValue({ kind: 'success', value: { plan: 'lifetime', validUntil: null } });

    await pressButton('Restore purchases');

    expect(await findCurrentPlan('Lifetime')).toBeOnTheScreen();
  });

  test('says when the store account owns nothing', async () => {
    await openPlans();

    await pressButton('Restore purchases');

    expect(await screen.findByText('No purchases to restore')).toBeOnTheScreen();
  });
});

describe('store connection', () => {
  test('shows a loading state until prices arrive', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.billing, 'getProducts').mockReturnValue(new Promise(() => undefined));

    await chooseMenuItem('Menu', 'Plans');

    expect(await screen.findByText('Getting prices')).toBeOnTheScreen();
  });

  test('keeps the stored plan while the store is unreachable', async () => {
    const { options } = await renderApp({ options: { storePlan: 'proYearly' } });
    options.setState({ isOffline: true });

    await chooseMenuItem('Menu', 'Plans');

    expect(await screen.findByText(/^Can’t reach/)).toBeOnTheScreen();
    expect(await findCurrentPlan('Pro yearly')).toBeOnTheScreen();
  });

  test('loads prices on Try again', async () => {
    const { options } = await openPlans({ options: { isOffline: true } });
    await screen.findByText(/^Can’t reach/);
    options.setState({ isOffline: false });

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: /\$39\.99 a year/ })).toBeChecked();
  });
});
