import { subjectIdOf } from '@src/core/records/subjects';
import { withSubject } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';
import { isUnderWay, subjectOf } from '@src/core/timer/readout';
import type { Logbook } from '@src/storage/logbook.types';

import type { SettingsService } from '../settings/settings';
import type { Engine } from '../timer/engine';

interface Services {
    engine: Engine;
    logbook: Logbook;
    settings: SettingsService;
}

/** For the climb under way, if there is one, and for those that follow. */
export const chooseSubject = ({ engine, settings }: Services, name: string | null) => {
    settings.change('subject', name);
    return engine.setSubject(name);
};

export const changeSubjectOf = async (
    { engine, logbook }: Services,
    session: Session,
    name: string | null,
    now: number,
): Promise<void> => {
    const { timer } = engine.view.getState();
    // The engine also puts it on the lock screen.
    if (isUnderWay(timer) && timer.run?.session.id === session.id) await engine.setSubject(name);
    else await logbook.merge([withSubject(session, name, now)]);
};

/** On every climb, all or none. With the name of another subject, it joins the two. */
export const renameSubject = async (
    { engine, logbook, settings }: Services,
    oldName: string,
    name: string,
    now: number,
): Promise<void> => {
    const id = subjectIdOf(oldName);
    const sessions = await logbook.sessionsOfSubject(id);
    const { timer } = engine.view.getState();
    const underWayId = isUnderWay(timer) && timer.run?.session.id;
    const ended = sessions.filter((session) => session.id !== underWayId);
    await logbook.merge(ended.map((session) => withSubject(session, name, now)));
    if (subjectIdOf(subjectOf(engine.view.getState().timer)) === id) await engine.setSubject(name);
    if (subjectIdOf(settings.view.getState().subject) === id) settings.change('subject', name);
};
