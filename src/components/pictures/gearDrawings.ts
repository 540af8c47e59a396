import backpack from '@assets/gear/backpack.svg';
import crampons from '@assets/gear/crampons.svg';
import downSuit from '@assets/gear/down-suit.svg';
import headlamp from '@assets/gear/headlamp.svg';
import iceAxe from '@assets/gear/ice-axe.svg';
import oxygenMask from '@assets/gear/oxygen-mask.svg';
import pressureSuit from '@assets/gear/pressure-suit.svg';
import rainShell from '@assets/gear/rain-shell.svg';
import spaceHelmet from '@assets/gear/space-helmet.svg';
import trailShoes from '@assets/gear/trail-shoes.svg';
import trekkingPoles from '@assets/gear/trekking-poles.svg';
import waterBottle from '@assets/gear/water-bottle.svg';
import type { GearId } from '@src/core/catalogue/gear';

export const GEAR_DRAWINGS: Record<GearId, number> = {
    backpack,
    crampons,
    'down-suit': downSuit,
    headlamp,
    'ice-axe': iceAxe,
    'oxygen-mask': oxygenMask,
    'pressure-suit': pressureSuit,
    'rain-shell': rainShell,
    'space-helmet': spaceHelmet,
    'trail-shoes': trailShoes,
    'trekking-poles': trekkingPoles,
    'water-bottle': waterBottle,
};
