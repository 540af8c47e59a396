import { eq } from 'drizzle-orm';

import { startOfDay, TOKYO_OFFSET_MINUTES } from '@src/core/calendar';
import { toWireSession } from '@src/core/sessions/wire';

import { callerOf } from '../../server/accounts/access';
import { openAccount } from '../../server/accounts/accounts';
import { hashOfSecret } from '../../server/accounts/secrets';
import { rankingDayOf, type ServiceContext } from '../../server/context';
import { profiles } from '../../server/database/tables';
import { acceptUpload } from '../../server/sync/upload';
import type { SeededClimber } from './apiServer';
import { HOUR, MINUTE, sessionOf } from './sessions';

// Thirty of these fill a day.
const LENGTH = 48;

/** Goes through the services. The metres rank today whatever the hour, up to the day's 1,440. */
export const seedClimber = async (context: ServiceContext, climber: SeededClimber) => {
    const { store, now } = context;
    const account = await openAccount(context, () => climber.displayName);
    const caller = await callerOf(store, hashOfSecret(account.token));
    const midnight = startOfDay(rankingDayOf(now()), TOKYO_OFFSET_MINUTES);
    const sessions = Array.from({ length: Math.ceil(climber.meters / LENGTH) }, (_, number) => {
        const startedAt = midnight + (number % 30) * LENGTH * MINUTE;
        const creditedMinutes = Math.min(LENGTH, climber.meters - number * LENGTH);
        return toWireSession(sessionOf(number, { startedAt, creditedMinutes }));
    });
    if (sessions.length > 0) {
        await acceptUpload({ store, now: () => midnight + 24 * HOUR }, caller, { sessions });
        const lastActiveAt = new Date(now());
        await store.orm.update(profiles).set({ lastActiveAt }).where(eq(profiles.id, caller.id));
    }
    if (climber.isClimbing) {
        await acceptUpload(context, caller, { sessions: [], climbingSecondsLeft: 3000 });
    }
    return account;
};
