export const milestones = {
    hiyoriyama: {
        name: 'Mount Hiyori (Sendai)',
        message:
            'You are as high as the lowest mountain on Japan’s maps. Every climb starts somewhere.',
    },
    'kamakura-buddha': {
        name: 'Great Buddha of Kamakura',
        message:
            'You are as high as the head of the bronze Buddha, who has sat still for over 750 years.',
    },
    'atago-hill': {
        name: 'Atago Hill (Tokyo)',
        message: 'You have climbed the hill whose steep stairs are called the Steps to Success.',
    },
    'toji-pagoda': {
        name: 'Toji Five-storey Pagoda',
        message: 'You are level with the tip of Japan’s tallest old wooden pagoda, in Kyoto.',
    },
    'kegon-falls': {
        name: 'Kegon Falls',
        message: 'You have climbed the whole drop of Nikko’s great waterfall.',
    },
    'nachi-falls': {
        name: 'Nachi Falls',
        message: 'You have climbed Japan’s tallest single-drop waterfall.',
    },
    'tokyo-government-building': {
        name: 'Tokyo Metropolitan Government Building',
        message: 'You are level with the twin towers of Shinjuku, 48 floors up.',
    },
    'tokyo-tower': {
        name: 'Tokyo Tower',
        message: 'You are at the tip of the tower that has stood over Tokyo since 1958.',
    },
    daimonji: {
        name: 'Mount Daimonji',
        message: 'You are on top of the hill where Kyoto lights a giant bonfire each August.',
    },
    'tokyo-skytree': {
        name: 'Tokyo Skytree',
        message: 'You are as high as the tallest tower in Japan.',
    },
    tsukuba: {
        name: 'Mount Tsukuba',
        message: 'You have topped the lowest of Japan’s Hundred Famous Mountains.',
    },
    sanbe: {
        name: 'Mount Sanbe',
        message:
            'You are as high as the Shimane volcano that, in legend, moored land that a god hauled across the sea.',
    },
    aso: {
        name: 'Mount Aso',
        message: 'You are on the highest peak of Kyushu’s vast Aso caldera.',
    },
    ishizuchi: {
        name: 'Mount Ishizuchi',
        message: 'You are on the highest peak in western Japan.',
    },
    daisetsuzan: {
        name: 'Daisetsuzan (Asahidake)',
        message: 'You are on the roof of Hokkaido, its highest peak.',
    },
    hakusan: {
        name: 'Mount Hakusan',
        message: 'You are as high as the White Mountain, one of Japan’s three holy peaks.',
    },
    kitadake: {
        name: 'Mount Kita',
        message: 'You are on Japan’s second-highest summit. Only one is left above you.',
    },
    fuji: {
        name: 'Mount Fuji',
        message: 'You are as high as the country’s highest peak, Mount Fuji.',
    },
    matterhorn: {
        name: 'Matterhorn',
        message: 'You are on top of the great rock pyramid between Switzerland and Italy.',
    },
    'everest-base-camp': {
        name: 'Everest South Base Camp',
        message: 'Everest expeditions start here, where the air is half as dense as at sea level.',
    },
    kilimanjaro: {
        name: 'Kilimanjaro',
        message: 'You are on the highest peak in Africa.',
    },
    aconcagua: {
        name: 'Aconcagua',
        message: 'You are on top of the Andes. No mountain outside Asia is higher.',
    },
    manaslu: {
        name: 'Manaslu',
        message:
            'You are on the world’s eighth-highest peak, first climbed by a Japanese expedition in 1956.',
    },
    everest: {
        name: 'Mount Everest',
        message: 'You are on the highest peak on Earth. From here on, it is all sky.',
    },
    'armstrong-limit': {
        name: 'Armstrong Limit',
        message: 'The air is now so thin that water boils at body temperature.',
    },
    'jaxa-balloon': {
        name: 'JAXA’s 2013 Record Balloon',
        message: 'An ultra-thin balloon from Hokkaido set a world record at this height.',
    },
    'karman-line': {
        name: 'Kármán Line',
        message: 'You have reached the edge of space.',
    },
    iss: {
        name: 'International Space Station',
        message: 'You are level with the astronauts, who circle the Earth about every 90 minutes.',
    },
    'geostationary-orbit': {
        name: 'Geostationary Orbit',
        message: 'Satellites here turn with the Earth, so they seem to hang still in the sky.',
    },
    moon: {
        name: 'The Moon',
        message: 'You have climbed to the Moon. The trail goes on for as long as you like.',
    },
};
