export const sync = {
    states: {
        off: 'Only on this phone',
        stopped: 'Sync has stopped',
        uploading: '{{waiting}} waiting',
        downloading: 'Downloading: {{held}} of {{total}}',
        failed: 'Could not sync',
        checking: 'Checking…',
        differs: 'Not fully synced',
        newerSession: 'Update the app to finish syncing',
        overQuota: 'Your account is full',
        refusedSession: 'Some climbs were not accepted',
        synced: 'All synced',
    },
    hints: {
        off: 'Sign in to back up your climbs and join the Ridge.',
        stopped: 'This device was signed out. Your climbs are safe, and upload when you sign in.',
        uploading: 'Climbs upload by themselves when you are online.',
        downloading: 'Climbs from your account are on their way to this device.',
        checking: 'Comparing this device with your account.',
        differs:
            'This device and your account still differ after sending everything again. Export a backup to keep what is here.',
        newerSession:
            'Your account has climbs from a newer version. They are safe there, and arrive after the update.',
        overQuota: 'New climbs are kept only on this device. Export a backup to keep them safe.',
        refusedSession: 'They are kept only on this device. Export a backup to keep them safe.',
        synced: 'This device and your account hold the same climbs.',
    },
    checked: 'Last checked {{moment}}.',
    moment: { today: 'at {{time}}', earlier: 'on {{day}} at {{time}}' },
    gaps: {
        backup: {
            yes: 'Your account holds climbs that are not on this device yet. A backup made now lacks them.',
            unknown:
                'This device has not synced yet. A backup made now may lack climbs that your account holds.',
        },
        signOut: {
            yes: 'Your account holds climbs that are not on this device yet. They stay in the account.',
            device: 'Some climbs on this device are not in your account, so no other device has them.',
        },
        delete: {
            yes: 'Your account also holds climbs that are not on this device, and so in no backup made here.',
            unknown:
                'This device has not synced yet, so the account may hold more than you see here.',
            device: 'This includes climbs that only this device has.',
        },
    },
    elsewhere: {
        title: 'Already climbing on another device',
        message:
            'At the last sync, a climb was running there until {{time}}. A minute on both counts once in the day and week rankings.',
        start: 'Start anyway',
        keep: 'Keep climbing here',
        stop: 'Stop this climb',
    },
};
