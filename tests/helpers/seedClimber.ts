import { MAX_SYNC_SESSIONS } from '@src/core/api';
import { toWireSession } from '@src/core/sessions/wire';

import { openAccount } from '../../server/accounts/accounts';
import type { ServiceContext } from '../../server/context';
import { acceptUpload } from '../../server/sync/upload';
import type { SeededClimber } from './apiServer';
import { sessionOf } from './sessions';

/** Goes through the services, so the figures are those that a real climber would have. */
export const seedClimber = async (context: ServiceContext, climber: SeededClimber) => {
    const account = await openAccount(context, () => climber.displayName);
    // Sessions that start now rank today, whatever the hour.
    const sessions = Array.from({ length: Math.ceil(climber.meters / 50) }, (_, number) => {
        const creditedMinutes = Math.min(50, climber.meters - number * 50);
        return toWireSession(sessionOf(number, { startedAt: context.now(), creditedMinutes }));
    });
    do {
        await acceptUpload(context, account.profile.id, {
            sessions: sessions.splice(0, MAX_SYNC_SESSIONS),
            climbingSecondsLeft: climber.isClimbing ? 3000 : 0,
        });
    } while (sessions.length > 0);
    return account;
};
