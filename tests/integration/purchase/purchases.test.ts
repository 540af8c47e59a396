import { ApiError } from '@src/data/api/apiRequest';

import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';

const KEY = 'purchase.entitlement';
const VERIFIED_AT = '2027-01-06T05:00:00.000Z';
const PURCHASE = { store: 'apple', receipt: 'signed', transactionId: '1001' };
const CONFIRMED = { premium: true, verifiedAt: VERIFIED_AT };
const REFUSED = { premium: false, verifiedAt: null };

const settle = () => jest.advanceTimersByTimeAsync(0);

const appleBilling = (overrides = {}) => ({
    store: 'apple',
    buy: async () => PURCHASE,
    restore: async () => PURCHASE,
    getEntitlement: async () => null,
    ...overrides,
});

const launch = async (billing: unknown, stored?: unknown, verify = jest.fn()) => {
    const store = createMemoryStore(new Map(stored ? [[KEY, JSON.stringify(stored)]] : []));
    const request = async () => {
        const verdict = await verify();
        if (verdict?.premium) return verdict;
        throw verdict ? new ApiError('refused', 422) : new ApiError('unreachable');
    };
    const phone = await openPhone(store, { billing, request });
    return {
        verify,
        view: phone.purchases.view.getState,
        askStore: phone.purchases.askStore,
        returnToFront: () => phone.leave().then(phone.comeBack),
        stored: () => store.values.get(KEY),
    };
};

test.each([
    ['no store', null],
    ['a real store', appleBilling()],
])('a stored test purchase grants nothing in a build with %s', async (_name, billing) => {
    const app = await launch(billing, { ...PURCHASE, ...CONFIRMED, store: 'test' });
    expect(app.view()).toMatchObject({ isLoaded: true, isPremium: false });
});

test('a build with no store grants nothing for Buy or Restore', async () => {
    const app = await launch(null);
    expect([await app.askStore('buy'), await app.askStore('restore')]).toEqual([false, false]);
    expect(app.view().isPremium).toBe(false);
});

test('a stored value that fails its schema grants nothing', async () => {
    const app = await launch(appleBilling(), { store: 'apple', premium: true });
    expect(app.view()).toMatchObject({ isLoaded: true, isPremium: false });
});

const hang = () => new Promise(() => undefined);
const fail = () => Promise.reject(new Error('no store'));

test.each([
    ['confirms it', async () => PURCHASE],
    ['fails', fail],
    ['hangs', hang],
])('a verified purchase stands while the store %s', async (_name, getEntitlement) => {
    const billing = appleBilling({ restore: async () => null, getEntitlement });
    const app = await launch(billing, { ...PURCHASE, ...CONFIRMED });
    await app.returnToFront();
    await app.askStore('restore');
    expect(app.view().isPremium).toBe(true);
    expect(app.verify).not.toHaveBeenCalled();
});

test('a refund ends Premium, and a store that changes its word brings it back', async () => {
    const getEntitlement = jest.fn().mockResolvedValue(null);
    const app = await launch(appleBilling({ getEntitlement }), { ...PURCHASE, ...CONFIRMED });
    expect(app.view()).toMatchObject({ isPremium: false, isRefused: false });
    expect(app.stored()).toBeUndefined();
    getEntitlement.mockResolvedValue(PURCHASE);
    await app.returnToFront();
    expect(app.view().isPremium).toBe(true);
});

test('a slow word that nothing is owned does not undo a purchase made since', async () => {
    let answer = (owned: unknown) => void owned;
    const getEntitlement = () => new Promise((resolve) => (answer = resolve));
    const app = await launch(appleBilling({ getEntitlement }));
    await app.askStore('buy');
    answer(null);
    await settle();
    expect(app.view().isPremium).toBe(true);
});

test.each(['buy', 'restore'] as const)(
    'a %s that is cancelled, fails or hangs grants nothing',
    async (request) => {
        const answer = jest
            .fn()
            .mockResolvedValueOnce(null)
            .mockImplementationOnce(fail)
            .mockImplementationOnce(hang);
        const app = await launch(appleBilling({ [request]: answer }));
        expect(await app.askStore(request)).toBe(false);
        await expect(app.askStore(request)).rejects.toThrow('no store');
        void app.askStore(request);
        await app.returnToFront();
        expect([app.view().isPremium, app.stored()]).toEqual([false, undefined]);
    },
);

test('a purchase that the app never saved is picked up, and verified until answered', async () => {
    const app = await launch(appleBilling({ getEntitlement: async () => PURCHASE }));
    expect(app.view().isPremium).toBe(true);
    app.verify.mockResolvedValue(CONFIRMED);
    await app.returnToFront();
    await app.returnToFront();
    expect(app.verify).toHaveBeenCalledTimes(2);
    expect(JSON.parse(app.stored()!)).toEqual({ ...PURCHASE, ...CONFIRMED });
});

test('a refused purchase comes back only by Restore, and only if it is then accepted', async () => {
    const billing = appleBilling({ getEntitlement: async () => PURCHASE });
    const app = await launch(billing, { ...PURCHASE, ...REFUSED });
    expect(app.view()).toMatchObject({ isPremium: false, isRefused: true });
    app.verify.mockResolvedValue(CONFIRMED);
    await app.askStore('restore');
    expect(app.view()).toMatchObject({ isPremium: true, isRefused: false });
});

test('a late refusal of an old receipt leaves a newer one alone', async () => {
    let answer = (verdict: unknown) => void verdict;
    const verify = jest.fn().mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    const old = { ...PURCHASE, receipt: 'old', premium: true, verifiedAt: null };
    const app = await launch(appleBilling({ getEntitlement: fail }), old, verify);
    await app.askStore('buy');
    answer(REFUSED);
    await settle();
    expect(app.view().isPremium).toBe(true);
});

test('a store that fails at launch leaves the free tier working', async () => {
    const app = await launch(appleBilling({ getEntitlement: fail }));
    expect(app.view()).toMatchObject({ isLoaded: true, isPremium: false });
});
