export type KindCategory = 'animal' | 'plant' | 'phenomenon' | 'celestial';
export type KindTag = 'flowerField' | 'snowfield';

// Model-compiled from public pages. Bands are typical, not extremes, and some bounds are estimates.
// A celestial kind's band is where it becomes visible on the climb, not its distance.
// prettier-ignore
const FACTS = [
    ['sika-deer', 'Cervus nippon', 'animal', 0, 3000, 1],
    ['japanese-macaque', 'Macaca fuscata', 'animal', 0, 3180, 1],
    ['japanese-hare', 'Lepus brachyurus', 'animal', 0, 2700, 1],
    ['tanuki', 'Nyctereutes procyonoides viverrinus', 'animal', 0, 2000, 1],
    ['japanese-bush-warbler', 'Horornis diphone', 'animal', 0, 2700, 1],
    ['japanese-serow', 'Capricornis crispus', 'animal', 0, 2800, 1],
    ['japanese-beech', 'Fagus crenata', 'plant', 0, 1400, 1],
    ['forest-green-tree-frog', 'Zhangixalus arboreus', 'animal', 10, 2350, 1],
    ['japanese-stream-toad', 'Bufo torrenticola', 'animal', 60, 1700, 1],
    ['japanese-giant-salamander', 'Andrias japonicus', 'animal', 300, 1000, 1],
    ['japanese-dormouse', 'Glirulus japonicus', 'animal', 400, 1800, 1],
    ['japanese-larch', 'Larix kaempferi', 'plant', 500, 2900, 2],
    ['maries-fir', 'Abies mariesii', 'plant', 750, 2900, 2],
    ['japanese-pika', 'Ochotona hyperborea yesoensis', 'animal', 800, 2000, 2],
    ['japanese-stoat', 'Mustela erminea nippon', 'animal', 1000, 3189, 2],
    ['hayachine-edelweiss', 'Leontopodium hayachinense', 'plant', 1300, 1917, 2, 'flowerField'],
    ['aleutian-avens', 'Geum pentapetalum', 'plant', 1400, 3000, 2, 'flowerField'],
    ['komakusa', 'Dicentra peregrina', 'plant', 1400, 3100, 2, 'flowerField'],
    ['eversmanns-parnassian', 'Parnassius eversmanni', 'animal', 1500, 2291, 2, 'flowerField'],
    ['red-flanked-bluetail', 'Tarsiger cyanurus', 'animal', 1500, 2500, 2],
    ['spotted-nutcracker', 'Nucifraga caryocatactes', 'animal', 1500, 3000, 2],
    ['hakusan-primrose', 'Primula cuneifolia var. hakusanensis', 'plant', 1700, 2800, 2, 'flowerField'],
    ['alpine-accentor', 'Prunella collaris', 'animal', 1800, 3776, 2],
    ['alpine-black-lily', 'Fritillaria camschatcensis var. keisukei', 'plant', 1900, 3100, 2, 'flowerField'],
    ['moorland-clouded-yellow', 'Colias palaeno', 'animal', 2000, 2900, 3, 'flowerField'],
    ['himalayan-monal', 'Lophophorus impejanus', 'animal', 2100, 4500, 3],
    ['red-panda', 'Ailurus fulgens', 'animal', 2200, 4800, 3],
    ['rock-ptarmigan', 'Lagopus muta japonica', 'animal', 2400, 3190, 3, 'snowfield'],
    ['norse-grayling', 'Oeneis norna', 'animal', 2500, 3100, 3],
    ['kitadakeso', 'Callianthemum hondoense', 'plant', 2750, 3193, 3, 'flowerField'],
    ['snow-leopard', 'Panthera uncia', 'animal', 3000, 4500, 3, 'snowfield'],
    ['wild-yak', 'Bos mutus', 'animal', 3000, 5500, 3, 'snowfield'],
    ['prickly-blue-poppy', 'Meconopsis horridula', 'plant', 3500, 5500, 3, 'flowerField'],
    ['tibetan-snowcock', 'Tetraogallus tibetanus', 'animal', 3700, 6000, 3, 'snowfield'],
    ['grandala', 'Grandala coelicolor', 'animal', 3900, 5500, 3, 'snowfield'],
    ['noble-rhubarb', 'Rheum nobile', 'plant', 4000, 4800, 4],
    ['snowball-plant', 'Saussurea gossypiphora', 'plant', 4300, 5600, 4],
    ['himalayan-jumping-spider', 'Euophrys omnisuperstes', 'animal', 5000, 6700, 4, 'snowfield'],
    ['cirrus', 'Cirrus', 'phenomenon', 5000, 13_000, 4],
    ['glacier-midge', 'Diamesa kohshimai', 'animal', 5100, 5600, 4, 'snowfield'],
    ['halo-cloud', 'Cirrostratus', 'phenomenon', 6100, 12_200, 4],
    ['contrail', 'Cirrus homogenitus', 'phenomenon', 8000, 13_000, 4],
    ['anvil-cloud', 'Cumulonimbus capillatus incus', 'phenomenon', 10_500, 18_000, 4],
    ['nacreous-cloud', 'Nacreous cloud (ice polar stratospheric cloud)', 'phenomenon', 15_000, 30_000, 4],
    ['blue-jet', 'Blue jet (transient luminous event)', 'phenomenon', 18_000, 50_000, 4],
    ['red-sprite', 'Sprite (transient luminous event)', 'phenomenon', 50_000, 90_000, 5],
    ['noctilucent-cloud', 'Noctilucent cloud (polar mesospheric cloud)', 'phenomenon', 80_000, 85_000, 5],
    ['meteor', 'Meteor', 'phenomenon', 85_000, 115_000, 5],
    ['airglow', 'Airglow (atomic oxygen 557.7 nm)', 'phenomenon', 90_000, 100_000, 5],
    ['aurora', 'Polar aurora', 'phenomenon', 100_000, 250_000, 5],
    ['venus', 'Venus', 'celestial', 100_000, 384_400_000, 5],
    ['mars', 'Mars', 'celestial', 110_000, 384_400_000, 5],
    ['jupiter', 'Jupiter', 'celestial', 120_000, 384_400_000, 5],
    ['saturn', 'Saturn', 'celestial', 135_000, 384_400_000, 5],
    ['ufo', 'Unidentified Anomalous Phenomenon (UAP)', 'celestial', 150_000, 384_400_000, 5],
] as const;

export type KindId = (typeof FACTS)[number][0];

export const HIGHEST_RARITY = 5;

/** Its names, description and picture are found by its id. */
export interface Kind {
    id: KindId;
    scientificName: string;
    category: KindCategory;
    habitatMinM: number;
    habitatMaxM: number;
    rarity: 1 | 2 | 3 | 4 | 5;
    tags: KindTag[];
}

/** From the lowest habitat to the highest. */
export const KINDS: readonly Kind[] = FACTS.map(
    ([id, scientificName, category, habitatMinM, habitatMaxM, rarity, ...tags]) => ({
        id,
        scientificName,
        category,
        habitatMinM,
        habitatMaxM,
        rarity,
        tags,
    }),
);

/** Undefined for a kind of a newer version, which history keeps but cannot show. */
export const kindById = (id: string): Kind | undefined => KINDS.find((kind) => kind.id === id);
