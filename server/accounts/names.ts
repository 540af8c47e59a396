import { randomInt } from 'node:crypto';

const wordsOf = (text: string) => text.trim().split(/\s+/);

// A name is for life, so no word speaks of looks, skin or wits, or doubles as an insult.
export const ADJECTIVES = wordsOf(`
    Able Active Agile Airy Alert Alpine Amber Arctic Astral Autumn Azure Balmy Beaming Bold
    Bouncy Brave Breezy Bright Brisk Calm Candid Careful Caring Cedar Cheery Civil Classic
    Cloudy Coastal Cobalt Coral Cosmic Cozy Crimson Crisp Crystal Curious Dapper Daring Dashing
    Devoted Dreamy Early Earnest Emerald Fabled Fearless Festive Fleet Floral Focused Forest
    Friendly Frosty Gallant Gentle Glad Gleaming Glowing Golden Graceful Grand Happy Hardy
    Hearty Helpful Heroic Highland Honest Hopeful Humble Indigo Jade Jaunty Jolly Jovial Joyful
    Keen Kind Leafy Lively Lofty Loyal Lucky Lunar Maple Meadow Mellow Merry Mighty Mindful
    Misty Modest Moonlit Mossy Neat Nimble Noble Opal Patient Peaceful Playful Plucky Polar
    Polite Quick Quiet Radiant Rapid Roaming Serene Silver Sincere Smiling Snowy Solar Spirited
    Spry Starry Steady Sunny Swift Tidy Tranquil Trusty Upbeat Valiant Vivid Winter Wise
`);

export const ANIMALS = wordsOf(`
    Alpaca Antelope Auk Avocet Axolotl Badger Bison Bluebird Bobcat Bunting Canary Caracal
    Cardinal Caribou Chamois Cheetah Chipmunk Cicada Condor Crane Cricket Curlew Deer Dolphin
    Dormouse Dove Dunlin Eagle Egret Eland Elk Ermine Falcon Fennec Finch Firefly Flamingo Fox
    Gazelle Gecko Giraffe Grebe Guanaco Gull Hamster Hare Harrier Hawk Hedgehog Heron Hoopoe
    Ibex Ibis Iguana Impala Jaguar Jay Kangaroo Kestrel Kite Koala Lapwing Lark Leopard Linnet
    Lion Llama Lynx Macaw Magpie Marlin Marmot Marten Meerkat Merlin Moose Narwhal Nuthatch
    Ocelot Okapi Orca Oriole Oryx Osprey Otter Owl Pelican Penguin Petrel Pika Pipit Plover
    Puffin Puma Quail Quokka Rabbit Raven Reindeer Robin Salmon Seal Serow Sparrow Squirrel
    Starling Stork Swan Tanuki Tern Tiger Toucan Turtle Wagtail Wallaby Wolf Wombat Wren
`);

// Slang for sex, drugs, hate or disaster, and Japanese puns on death, gangs and abuse.
const UNFORTUNATE_NUMBERS = /69|88|^14|42|49|187|311|444|459|564|666|731|801|893|911|931/;

export const NAME_NUMBERS = Array.from({ length: 900 }, (_, step) => String(100 + step)).filter(
    (number) => !UNFORTUNATE_NUMBERS.test(number),
);

export const drawName = (): string =>
    [ADJECTIVES, ANIMALS, NAME_NUMBERS].map((words) => words[randomInt(words.length)]).join(' ');
