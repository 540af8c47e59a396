export const ridge = {
    tab: 'Ridge',
    invitation: 'Sign in to see the lights of climbers near your altitude, and your rank.',
    caption: 'Climbers near you. A glow means climbing now.',
    loading: 'Looking for lights…',
    unavailable: 'The ridge is out of sight',
    light: { still: '{{name}}, {{altitude}}', climbing: '{{name}}, {{altitude}}, climbing now' },
    ownName: '{{name}} (you)',
    ownAltitude: 'You · {{altitude}}',
    alone: {
        title: 'You have the ridge to yourself',
        message: 'No one else has climbed in the last 7 days. Their lights appear when they do.',
    },
    updated: {
        offline: 'No connection',
        failed: 'Could not update',
        today: 'Last updated at {{time}}',
        earlier: 'Last updated on {{day}} at {{time}}',
    },
    rankings: {
        title: 'Rankings',
        scopes: { cumulative: 'Cumulative', week: 'This week', day: 'Today' },
        measures: { cumulative: 'Altitude', week: 'Climbed this week', day: 'Climbed today' },
        own: 'Your rank',
        place: '#{{rank}}',
        turnover: 'The top 100. Days turn over at midnight Tokyo time, and weeks on Monday.',
        empty: {
            cumulative: 'No one has climbed yet. Start a climb to be the first.',
            week: 'No one has climbed this week. Start a climb to be the first.',
            day: 'No one has climbed today. Start a climb to be the first.',
        },
    },
};
