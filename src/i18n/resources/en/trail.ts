export const trail = {
    idle: 'Your climber waits at the foot of the trail',
    climbing: 'Your climber is {{stepsTaken}} m up a trail of {{steps}} m',
    paused: 'Your climber has paused {{stepsTaken}} m up a trail of {{steps}} m',
    resting: 'Your climber sits by the tent at the top of the trail',
};
