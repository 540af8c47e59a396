import { findsByStep, poseOf, trailOf } from '@src/core/trail/trail';

import { openPhone } from '../../helpers/phone';
import { MINUTE, T0 } from '../../helpers/sessions';

let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
    jest.useFakeTimers({ now: T0 });
    phone = await openPhone();
});

const timer = () => phone.app.engine.view.getState().timer;
const standing = () => {
    const trail = trailOf(timer(), 50);
    return [trail.fromM, `${trail.stepsTaken}/${trail.steps}`, poseOf(trail)];
};

test('the climber walks up a step a minute, sits for the rest, and waits at the next foot', async () => {
    expect(standing()).toEqual([0, '0/50', 'waiting']);
    await phone.start();
    await phone.wait(MINUTE);
    expect(standing()).toEqual([0, '1/25', 'leftStep']);
    await phone.wait(MINUTE);
    expect(standing()).toEqual([0, '2/25', 'rightStep']);
    await phone.wait(23 * MINUTE);
    expect(standing()).toEqual([0, '25/25', 'sitting']);
    await phone.wait(5 * MINUTE);
    expect(standing()).toEqual([25, '0/50', 'waiting']);
    expect(findsByStep(timer())).toEqual([]);
});

test('finds stand at the step where they were met, also after a sync moves the foot', async () => {
    // A climb can pass with no find at all.
    while (!timer().run?.session.encounters.length) {
        await phone.start();
        await phone.wait(25 * MINUTE);
    }
    const { fromM } = trailOf(timer(), 25);
    const met = timer().run!.session.encounters.map(({ kindId, altitudeM }) => [
        altitudeM - fromM,
        kindId,
    ]);
    for (const state of [timer(), { ...timer(), historyMeters: timer().historyMeters + 700 }]) {
        expect(findsByStep(state).flatMap((kind, step) => (kind ? [[step, kind.id]] : []))).toEqual(
            met,
        );
    }
});
