export const permission = {
    title: 'Alerts',
    turnOn: 'Turn on alerts',
    openSystem: 'Open system settings',
    granted: 'Alerts are on: one when a climb ends and one when the rest is over.',
    askable: 'Alerts are off. Turn them on to hear when a climb or a rest ends.',
    blocked: 'Alerts are off. Allow notifications for this app in the system settings.',
    blockedInBrowser: 'Alerts are blocked. Allow notifications in your browser’s site settings.',
    unavailable: 'This browser cannot show alerts. The timer works without them.',
};
