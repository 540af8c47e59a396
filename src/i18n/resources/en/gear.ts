export const gear = {
    title: 'Gear',
    progress: '{{unlocked}} of {{total}} unlocked. Gear joins your pack as you climb.',
    standing: {
        unlocked: 'Unlocked at {{height}}',
        locked: 'At {{height}}',
        premium: '{{height}} · Needs the purchase',
    },
    freeLimit:
        'Gear above {{height}} needs the one-time purchase. Climbing, finds and milestones are never limited.',
    names: {
        'trail-shoes': 'Trail shoes',
        'water-bottle': 'Water bottle',
        backpack: 'Backpack',
        'trekking-poles': 'Trekking poles',
        headlamp: 'Headlamp',
        'rain-shell': 'Rain shell',
        'ice-axe': 'Ice axe',
        crampons: 'Crampons',
        'down-suit': 'Down suit',
        'oxygen-mask': 'Oxygen mask',
        'pressure-suit': 'Pressure suit',
        'space-helmet': 'Space helmet',
    },
};
