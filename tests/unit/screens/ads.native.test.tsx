import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { BackHandler, Platform } from 'react-native';

import { AdBanner } from '@src/components/ads/AdBanner';
import { AdInterstitial } from '@src/components/ads/AdInterstitial';
import { adSlot } from '@src/components/ads/adSlot';

import { openPhone } from '../../helpers/phone';
import { renderInApp } from '../../helpers/renderInApp';
import { historyOf, MINUTE } from '../../helpers/sessions';

jest.mock('expo-tracking-transparency', () => ({ requestTrackingPermissionsAsync: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true, useNavigation() {} }));

const ask = jest.mocked<any>(requestTrackingPermissionsAsync);
let phone: Awaited<ReturnType<typeof openPhone>>;

const settle = (change: () => unknown) => act(async () => void (await change()));
const showAds = () =>
    renderInApp(
        phone,
        <>
            <AdBanner />
            <AdInterstitial />
        </>,
    );
const startRest = () =>
    settle(async () => {
        await phone.start();
        phone.sleep(25 * MINUTE);
        await phone.tick();
    });
const shownAds = () =>
    screen.queryAllByTestId(/^ad-(banner|interstitial)$/, { includeHiddenElements: true });

const openWith = async (billing: unknown) => {
    phone = await openPhone(undefined, { billing });
    // Clear of any milestone, after which no ad shows.
    await phone.logbook.merge(historyOf(6));
};

beforeEach(async () => {
    ask.mockReset().mockResolvedValue({ granted: true });
    Platform.OS = 'ios';
    await openWith({ store: 'test', getEntitlement: async () => null });
});

test('the question waits for the climb to end, and the ads wait for its answer', async () => {
    let answer = (permission: unknown) => void permission;
    ask.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await phone.start();
    await showAds();
    await settle(phone.pause);
    expect(ask).not.toHaveBeenCalled();

    await startRest();
    expect(ask).toHaveBeenCalledTimes(1);
    expect(shownAds()).toHaveLength(0);
    await settle(() => answer({ granted: false }));
    expect(shownAds()).toHaveLength(2);
});

test.each([
    ['for premium', () => phone.purchases.view.setState({ isPremium: true })],
    ['before the entitlement is loaded', () => phone.purchases.view.setState({ isLoaded: false })],
    ['while iOS could not prompt', () => phone.setPresence(true, false)],
])('there is no question and no first ad %s', async (_name, arrange) => {
    arrange();
    await showAds();
    await startRest();
    expect(ask).not.toHaveBeenCalled();
    expect(shownAds()).toHaveLength(0);
});

test.each([
    ['a grant on iOS', 'ios', async () => ({ granted: true }), true],
    ['a refusal on iOS', 'ios', async () => ({ granted: false }), false],
    ['a failed question', 'ios', () => Promise.reject(new Error('no prompt')), false],
    ['Android, where nobody is asked', 'android', async () => ({ granted: true }), false],
] as const)('personalisation after %s', async (_name, system, answer, isPersonalised) => {
    Platform.OS = system;
    ask.mockImplementation(answer);
    await showAds();
    expect(screen.UNSAFE_getByType(adSlot.Banner).props.isPersonalised).toBe(isPersonalised);
});

test("Android's back button closes the interstitial and nothing else", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await showAds();
    await startRest();
    expect(screen.getByTestId('ad-interstitial')).toBeTruthy();
    await settle(() => expect((listen.mock.lastCall![1] as any)()).toBe(true));
    expect(screen.queryByTestId('ad-interstitial')).toBeNull();
});

test('the interstitial makes way for the purchase sheet', async () => {
    const onOpenPurchase = jest.fn();
    await renderInApp(phone, <AdInterstitial onOpenPurchase={onOpenPurchase} />);
    await startRest();
    // The ad ignores a tap in its first moment.
    phone.sleep(1000);
    fireEvent.press(screen.getByTestId('ad-open'));
    expect(onOpenPurchase).toHaveBeenCalledTimes(1);
    expect(shownAds()).toHaveLength(0);
});

test('a build with no store offers no Premium in either slot', async () => {
    await openWith(null);
    await showAds();
    await startRest();
    expect(shownAds()).toHaveLength(2);
    expect(screen.queryAllByText(/Premium|without ads/, { includeHiddenElements: true })).toEqual(
        [],
    );
});
