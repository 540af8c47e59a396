export const faults = {
    climbUnsaved: 'Saving failed and will be retried. Keep the app open and free some space.',
    settingUnsaved: 'Your settings could not be saved. Free some space; saving will be retried.',
    damage: 'Some saved data was unreadable and was set aside. Import a backup to restore it.',
    unavailable: {
        title: 'Your climbs could not be opened',
        message:
            'The storage on this device did not answer. Nothing was changed or erased. In a browser, check that this site may store data.',
    },
    newer: {
        title: 'Update the app to carry on',
        message: 'Your climbs were saved by a newer version. They are left just as they are.',
    },
    unloaded: {
        title: 'This screen has not loaded',
        message:
            'Check the connection and try again, or reload the page. Your timer is not affected.',
    },
    crash: {
        title: 'Something went wrong',
        message: 'This screen could not be shown. Your altitude and your timer are not affected.',
    },
};
