import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { AppState, BackHandler, Platform } from 'react-native';

import { AdBanner } from '@src/components/ads/AdBanner';
import { AdInterstitial } from '@src/components/ads/AdInterstitial';
import { adSlot } from '@src/components/ads/adSlot';
import { tellOfRestStart } from '@src/state/restStart';
import { useClimbStore } from '@src/state/useClimbStore';
import { useEntitlement } from '@src/state/useEntitlement';

jest.mock('expo-tracking-transparency', () => ({ requestTrackingPermissionsAsync: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true, useNavigation() {} }));
jest.mock('@src/state/useClimbStore', () => ({
    useClimbStore: require('zustand').create(() => ({})),
}));

const ask = jest.mocked<any>(requestTrackingPermissionsAsync);
const setPhase = (state: string) => {
    const run = { session: { state }, phaseEndsAt: state === 'paused' ? null : 1 };
    useClimbStore.setState({ timer: { run } } as any);
};
const settle = (change = () => {}) => act(async () => change());
const showAds = async () => {
    render(
        <>
            <AdBanner />
            <AdInterstitial />
        </>,
    );
    await settle();
};
const startRest = () =>
    settle(() => {
        setPhase('resting');
        tellOfRestStart();
    });
const shownAds = () =>
    screen.queryAllByTestId(/^ad-(banner|interstitial)$/, { includeHiddenElements: true });

beforeEach(() => {
    ask.mockReset().mockResolvedValue({ granted: true });
    Platform.OS = 'ios';
    AppState.currentState = 'active';
    useEntitlement.setState({ isLoaded: true, isPremium: false });
    setPhase('resting');
});

test('the question waits for the climb to end, and the ads wait for its answer', async () => {
    let answer = (permission: unknown) => void permission;
    ask.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    setPhase('climbing');
    await showAds();
    await settle(() => setPhase('paused'));
    expect(ask).not.toHaveBeenCalled();

    await startRest();
    expect(ask).toHaveBeenCalledTimes(1);
    expect(shownAds()).toHaveLength(0);
    await settle(() => answer({ granted: false }));
    expect(shownAds()).toHaveLength(2);
});

test.each([
    ['for premium', () => useEntitlement.setState({ isPremium: true })],
    ['before the entitlement is loaded', () => useEntitlement.setState({ isLoaded: false })],
    ['while iOS could not prompt', () => (AppState.currentState = 'inactive')],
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
    render(<AdInterstitial onOpenPurchase={onOpenPurchase} />);
    await startRest();
    // The ad ignores a tap in its first moment.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    fireEvent.press(screen.getByTestId('ad-open'));
    clock.mockRestore();
    expect(onOpenPurchase).toHaveBeenCalledTimes(1);
    expect(shownAds()).toHaveLength(0);
});
