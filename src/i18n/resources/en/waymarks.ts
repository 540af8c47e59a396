export const waymarks = {
    'highest-bird': {
        name: 'Highest-flying Bird',
        message: 'A Rüppell’s vulture was recorded at this height over Côte d’Ivoire in 1973.',
    },
    hondajet: {
        name: 'HondaJet’s Ceiling',
        message:
            'Honda’s small jet, whose engines sit on top of its wings, flies no higher than this.',
    },
    'piccard-balloon': {
        name: 'Piccard’s Balloon',
        message:
            'Auguste Piccard and his assistant rose this far in 1931, the first people in the stratosphere.',
    },
    'olympus-mons': {
        name: 'Olympus Mons (Mars)',
        message: 'The great volcano of Mars stands about two and a half Everests tall.',
    },
    helios: {
        name: 'Helios Solar Plane',
        message: 'Sunlight and 14 electric motors lifted NASA’s uncrewed wing to here in 2001.',
    },
    'paper-plane': {
        name: 'A School Club’s Paper Plane',
        message:
            'A British school’s science club let a paper plane go from here in 2015, a world record.',
    },
    'eustace-jump': {
        name: 'Eustace’s Skydive',
        message:
            'A computer scientist of 57 dropped from a balloon here in 2014, and fell faster than sound.',
    },
    'kappa-6': {
        name: 'Kappa 6 Rocket',
        message:
            'Hideo Itokawa’s rocket rose from Akita in 1958 to measure the wind and cold up here.',
    },
    'astronaut-line': {
        name: '50-mile Astronaut Line',
        message: 'Above this height the United States calls you an astronaut.',
    },
    'momo-3': {
        name: 'MOMO 3 Rocket',
        message:
            'Japan’s first privately built rocket to reach space got here from Hokkaido in 2019.',
    },
    'aftershock-2': {
        name: 'Student Rocket Aftershock II',
        message:
            'About a hundred students in California set the amateur rocket record here in 2024.',
    },
    tsubame: {
        name: 'JAXA’s Tsubame Satellite',
        message:
            'For seven days in 2019 it circled here, lower than any other Earth-observation satellite.',
    },
    'sputnik-1': {
        name: 'Sputnik 1’s Lowest Point',
        message:
            'The first artificial satellite, a ball of 58 cm, came down to this height on each orbit in 1957.',
    },
    goce: {
        name: 'GOCE Gravity Satellite',
        message:
            'From here Europe’s slender satellite mapped the small differences in the Earth’s gravity.',
    },
    'vostok-1': {
        name: 'Gagarin’s Vostok 1',
        message:
            'The first human spaceflight, once around the Earth in 1961, went no higher than this.',
    },
};
