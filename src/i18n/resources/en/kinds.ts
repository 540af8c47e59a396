export const kinds = {
    'sika-deer': {
        name: 'Sika Deer',
        description:
            'Its chestnut summer coat is spotted with white, and its white rump flares when it is alarmed. Stags grow new antlers every year.',
    },
    'japanese-macaque': {
        name: 'Japanese Macaque',
        description:
            'Apart from humans, no primate lives farther north. In Nagano, one troop soaks in a hot spring through the winter.',
    },
    'japanese-hare': {
        name: 'Japanese Hare',
        description:
            'Found only in Japan. Where snow lies deep, its brown coat turns white for the winter, all but the tips of its ears.',
    },
    tanuki: {
        name: 'Japanese Raccoon Dog',
        description:
            'A member of the dog family, despite its raccoon-like mask. In Japanese folk tales it is a cheerful shape-shifter.',
    },
    'japanese-bush-warbler': {
        name: 'Japanese Bush Warbler',
        description:
            'Heard far more often than seen, it hides in thickets of dwarf bamboo. Its song, “hoo-hokekyo”, announces spring in Japan.',
    },
    'japanese-serow': {
        name: 'Japanese Serow',
        description:
            'A sure-footed relative of goats, found only in Japan and protected as a Special Natural Monument. It often stands still and stares back at hikers.',
    },
    'japanese-beech': {
        name: 'Japanese Beech',
        description:
            'The main tree of Japan’s cool, snowy forests, with smooth grey bark. The old beech woods of Shirakami are a World Heritage Site.',
    },
    'forest-green-tree-frog': {
        name: 'Forest Green Tree Frog',
        description:
            'It lays its eggs in a ball of foam on a branch above a pond. The tadpoles hatch there and drop into the water.',
    },
    'japanese-stream-toad': {
        name: 'Japanese Stream Toad',
        description:
            'Unlike most toads, it breeds in mountain streams. Its tadpoles cling to the rocks with large, sucker-like mouths.',
    },
    'japanese-giant-salamander': {
        name: 'Japanese Giant Salamander',
        description:
            'One of the largest amphibians alive, up to 1.5 m long. It lives in the cool rivers of western Japan and breathes largely through its skin.',
    },
    'japanese-dormouse': {
        name: 'Japanese Dormouse',
        description:
            'Small enough to sit in your palm, it runs upside down along branches. In cold places it hibernates for half the year, curled into a ball.',
    },
    'japanese-larch': {
        name: 'Japanese Larch',
        description:
            'Japan’s only native conifer that sheds all its needles. In autumn it turns whole mountainsides gold.',
    },
    'maries-fir': {
        name: 'Maries’ Fir',
        description:
            'A fir of Honshu’s snowy heights, with upright purple-blue cones. On Mount Zao, ice and snow turn these trees into “snow monsters”.',
    },
    'japanese-pika': {
        name: 'Japanese Pika',
        description:
            'A small relative of rabbits that calls sharply from Hokkaido’s boulder fields. It does not hibernate, but stores plants for the winter.',
    },
    'japanese-stoat': {
        name: 'Japanese Stoat',
        description:
            'A tiny, quick hunter that pops up between rocks. Its brown coat turns white in winter, but the tip of its tail stays black.',
    },
    'hayachine-edelweiss': {
        name: 'Hayachine Edelweiss',
        description:
            'A cousin of the Alpine edelweiss, from Mount Hayachine in Iwate. Its white “petals” are really woolly leaves.',
    },
    'aleutian-avens': {
        name: 'Aleutian Avens',
        description:
            'It looks like a herb but is a dwarf shrub. White flowers carpet the ground as the snow melts, then turn into feathery pinwheels.',
    },
    komakusa: {
        name: 'Komakusa',
        description:
            'Called the queen of alpine plants, it roots deep in bare gravel where little else grows. Its name comes from the flower’s likeness to a horse’s head.',
    },
    'eversmanns-parnassian': {
        name: 'Eversmann’s Parnassian',
        description:
            'In Japan it flies only on the high mountains of central Hokkaido. Its caterpillars eat komakusa, and it takes two winters to become an adult.',
    },
    'red-flanked-bluetail': {
        name: 'Red-flanked Bluetail',
        description:
            'It sings in high conifer forests in summer and comes down to the lowlands for winter. Males take two years or more to turn fully blue.',
    },
    'spotted-nutcracker': {
        name: 'Spotted Nutcracker',
        description:
            'A crow spangled with white. It buries dwarf pine seeds for the winter, and those it leaves behind grow into new trees.',
    },
    'hakusan-primrose': {
        name: 'Hakusan Primrose',
        description:
            'It blooms in damp meadows where snow lingers, and is named after Mount Hakusan. Its five petals are so deeply notched that they look like ten.',
    },
    'alpine-accentor': {
        name: 'Alpine Accentor',
        description:
            'It nests among rocks above the treeline and has little fear of people. In summer it is seen even on the summit of Mount Fuji.',
    },
    'alpine-black-lily': {
        name: 'Alpine Black Lily',
        description:
            'Its nodding bells are a dark purple-brown rather than black. Their unpleasant smell draws the flies that pollinate them.',
    },
    'moorland-clouded-yellow': {
        name: 'Moorland Clouded Yellow',
        description:
            'A survivor of the ice age, with wings fringed in pink. In Japan it lives only on central Honshu’s high peaks, where its caterpillars eat bog bilberry.',
    },
    'himalayan-monal': {
        name: 'Himalayan Monal',
        description:
            'The national bird of Nepal. The male shines in rainbow colours, and digs for roots and grubs with his curved bill.',
    },
    'red-panda': {
        name: 'Red Panda',
        description:
            'It lives in the mountain forests of the Himalayas and south-west China, eating mostly bamboo. Its bushy tail doubles as a blanket.',
    },
    'rock-ptarmigan': {
        name: 'Japanese Rock Ptarmigan',
        description:
            'The world’s southernmost rock ptarmigan, left on Japan’s high peaks after the ice age. It turns white in winter, and even its toes are feathered.',
    },
    'norse-grayling': {
        name: 'Norse Grayling',
        description:
            'A butterfly of windswept, stony ridges. At rest it closes its marbled wings and leans to one side, vanishing into the gravel.',
    },
    kitadakeso: {
        name: 'Kitadakeso',
        description:
            'It grows wild in just one place on Earth, near the summit of Mount Kita. Its white flowers open in June, soon after the snow melts.',
    },
    'snow-leopard': {
        name: 'Snow Leopard',
        description:
            'A rarely seen cat of Asia’s high mountains. Its tail, almost as long as its body, gives it balance on cliffs and warmth in sleep.',
    },
    'wild-yak': {
        name: 'Wild Yak',
        description:
            'A giant of the Tibetan Plateau: a bull can weigh a tonne. Large lungs and a long, shaggy coat suit it to thin air and bitter cold.',
    },
    'prickly-blue-poppy': {
        name: 'Prickly Blue Poppy',
        description:
            'One of the Himalayan blue poppies, flowering among bare rocks. Sharp spines cover its leaves, stems and buds.',
    },
    'tibetan-snowcock': {
        name: 'Tibetan Snowcock',
        description:
            'A large relative of pheasants that lives far above the treeline. It feeds as it walks uphill, and glides down when startled.',
    },
    grandala: {
        name: 'Grandala',
        description:
            'A thrush of the high Himalayas. Males are an intense blue and females brown, and in winter they wheel about in flocks of hundreds.',
    },
    'noble-rhubarb': {
        name: 'Noble Rhubarb',
        description:
            'A Himalayan plant that builds its own greenhouse. A tower of translucent leaves keeps its flowers warm and shields them from ultraviolet light.',
    },
    'snowball-plant': {
        name: 'Snowball Plant',
        description:
            'A member of the daisy family that sits on Himalayan scree like a ball of wool. The dense white hairs shelter its flowers from the cold.',
    },
    'himalayan-jumping-spider': {
        name: 'Himalayan Jumping Spider',
        description:
            'Found at 6,700 m on Everest, it is among the highest-dwelling animals known. Its scientific name means “standing above all”.',
    },
    cirrus: {
        name: 'Wispy Cloud',
        description:
            'A high cloud made of ice crystals. As the crystals fall, the wind combs them out into long, silky streaks.',
    },
    'glacier-midge': {
        name: 'Himalayan Glacier Midge',
        description:
            'A flightless insect that walks on Himalayan glaciers. It has been seen active at −16 °C.',
    },
    'halo-cloud': {
        name: 'Halo Cloud',
        description:
            'A thin veil of ice crystals that bends light into a ring, 22 degrees from the Sun or Moon. It often comes before rain.',
    },
    contrail: {
        name: 'Contrail',
        description:
            'Water vapour from an aircraft’s engines freezes into a line of ice crystals. The moister the air, the longer the line lasts.',
    },
    'anvil-cloud': {
        name: 'Anvil Cloud Top',
        description:
            'The top of a full-grown thundercloud. At the stratosphere it can rise no farther, so it spreads out flat like a blacksmith’s anvil.',
    },
    'nacreous-cloud': {
        name: 'Mother-of-pearl Cloud',
        description:
            'It forms in the polar stratosphere in winter, at about −85 °C. Lit from below the horizon, it shimmers like the inside of a shell.',
    },
    'blue-jet': {
        name: 'Blue Jet',
        description:
            'A cone of blue light that shoots upward from the top of a thundercloud. It is gone in less than a second.',
    },
    'red-sprite': {
        name: 'Red Sprite',
        description:
            'A red flash far above a thunderstorm, set off by powerful lightning below. It is so brief that no camera caught one until 1989.',
    },
    'noctilucent-cloud': {
        name: 'Night-shining Cloud',
        description:
            'Earth’s highest cloud, seen on summer nights at high latitudes. Its ice still catches the sunlight long after the ground is dark.',
    },
    meteor: {
        name: 'Shooting Star',
        description:
            'The glow of a speck from space hitting the air at tens of kilometres a second. Most are no larger than a grain of rice.',
    },
    airglow: {
        name: 'Green Airglow',
        description:
            'Oxygen atoms, set free by the day’s sunlight, give off a faint green light. Because of it, the night sky is never wholly dark.',
    },
    aurora: {
        name: 'Aurora',
        description:
            'Charged particles, guided by Earth’s magnetic field, make the upper air glow. Oxygen shines green lower down and red higher up.',
    },
    venus: {
        name: 'Venus',
        description:
            'Wrapped in bright cloud, it outshines every other planet in our sky. It orbits about 108 million km from the Sun.',
    },
    mars: {
        name: 'Mars',
        description:
            'Rusty dust makes it red, and its volcano Olympus Mons is over twice as tall as Everest. It orbits about 228 million km from the Sun.',
    },
    jupiter: {
        name: 'Jupiter',
        description:
            'The largest planet, eleven times as wide as Earth. Its Great Red Spot is a giant storm. It orbits about 779 million km from the Sun.',
    },
    saturn: {
        name: 'Saturn',
        description:
            'Its rings are countless pieces of ice, and the planet itself is less dense than water. It orbits about 1.43 billion km from the Sun.',
    },
    ufo: {
        name: 'Unidentified Flying Object',
        description:
            'Anything in the sky that its observer cannot name. Most turn out to be balloons, aircraft or Venus. This one is still unexplained.',
    },
};
