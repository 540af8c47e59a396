import type { APIRequestContext } from '@playwright/test';

import { backupAtAltitude } from '../../helpers/backupFiles';
import type { AppDriver } from './driver';
import { expect } from './fixtures';

export interface Climber {
    name: string;
    key: string;
    token: string;
}

export const bearer = ({ token }: { token: string }) => ({
    headers: { authorization: `Bearer ${token}` },
});

export const signInByApi = async (
    api: APIRequestContext,
    data: { create: true } | { key: string },
): Promise<Climber> => {
    const response = await api.post('/auth/sign-in', { data });
    await expect(response).toBeOK();
    const { token, profile, key } = await response.json();
    return { name: profile.displayName, token, key: 'key' in data ? data.key : key };
};

/** Another user, who climbed to `meters` lately by the server's clock, which is the real one. */
export const addClimber = async (api: APIRequestContext, meters: number, isClimbing = false) => {
    const climber = await signInByApi(api, { create: true });
    const { sessions } = backupAtAltitude(meters, { seed: meters, before: Date.now() });
    const data = { sessions, climbingSecondsLeft: isClimbing ? 1500 : 0 };
    await expect(await api.post('/sessions/sync', { data, ...bearer(climber) })).toBeOK();
    return { ...climber, meters, isClimbing };
};

/**
 * Climbers one metre apart on either side of `centre`, every third of them climbing. Tests share
 * one server, so each test that counts on its neighbours takes a centre of its own.
 */
export const addCrowd = async (api: APIRequestContext, centre: number, eachSide: number) => {
    const crowd = [];
    for (let offset = eachSide; offset >= -eachSide; offset -= 1) {
        if (offset !== 0) crowd.push(await addClimber(api, centre + offset, offset % 3 === 0));
    }
    return crowd;
};

export const rankingOf = async (api: APIRequestContext, climber: Climber, scope = 'cumulative') =>
    (await api.get(`/rankings?scope=${scope}`, bearer(climber))).json();

/** From any tab to the Ridge, signed in. Gives the key. */
export const createAccount = async (app: AppDriver) => {
    await app.tap('tab-ridge', 'create-account');
    const key = await app.get('climber-key').innerText();
    await expect(app.get('own-rank')).toBeVisible();
    return key;
};

/** Needs a sign-in prompt in front. */
export const submitKey = async (app: AppDriver, key: string) => {
    await app.get('key-input').fill(key);
    await app.tap('sign-in');
};

export const RIDGE_CALLS = /\/ridge\?scope=/;

/** Answers for the Ridge in the server's place. What is left out is empty. */
export const answerRidge = (app: AppDriver, answerFor: (scope: string) => object) =>
    app.page.route(RIDGE_CALLS, (route) => {
        const empty = {
            lights: [],
            ranking: { top: [], own: { rank: 1, meters: 0 } },
            above: null,
        };
        const scope = new URL(route.request().url()).searchParams.get('scope');
        return route.fulfill({ json: { ...empty, ...answerFor(scope) } });
    });
