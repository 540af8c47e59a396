export const permission = {
    title: 'Alerts',
    turnOn: 'Turn on alerts',
    openSystem: 'Open system settings',
    granted:
        'Alerts are on. One comes when a climb or a rest ends while you are away from the app.',
    grantedInBrowser:
        'Alerts are on. One comes when a climb or a rest ends with this tab out of sight.',
    askable: 'Alerts are off. Turn them on to hear when a climb or a rest ends.',
    blocked: 'Alerts are off. Allow notifications for this app in the system settings.',
    blockedInBrowser: 'Alerts are blocked. Allow notifications in your browser’s site settings.',
    unavailable: 'This browser cannot show alerts. The timer works without them.',
    unknown: 'The system did not say whether alerts are allowed. The timer works without them.',
    failed: 'The system refused to set an alert, so it may not come. The timer is not affected.',
    hindrances: {
        muted: 'An alert is silenced or switched off in the system settings.',
        doNotDisturb: 'Do Not Disturb is on. It holds alerts back unless you allow this app.',
        inexact: 'Alarms and reminders are not allowed for this app, so alerts may come late.',
    },
    limits: {
        ios: 'A Focus holds alerts back unless it allows this app or time-sensitive notifications. On silent, the phone only vibrates.',
        android:
            'Do Not Disturb can hold alerts back. Force-stopping the app cancels them until you open it again. On vibrate, they make no sound.',
        web: 'Alerts need this tab to stay open and the computer awake: a closed tab cannot alert. The system’s Do Not Disturb can hide them.',
        phoneBrowser:
            'A closed tab cannot alert, and a phone may put a hidden one to sleep, so an alert can be late or not come. Keep this page in sight to hear the chime. Your minutes count either way.',
    },
    sendTest: 'Send a test alert',
    testSent:
        'The test is set for {{seconds}} seconds after your tap. If it does not arrive, check the notification settings of your device.',
};
