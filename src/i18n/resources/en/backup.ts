export const backup = {
    title: 'Backup',
    about: 'Save your climbs to a file, or bring them from another device. An import adds to what is here.',
    export: 'Export a backup',
    import: 'Import a backup',
    imported_one: 'Imported {{climbs}} climb',
    imported_other: 'Imported {{climbs}} climbs',
    added: 'Your altitude rose by {{meters}} m.',
    addedNothing: 'There were no new metres to add.',
    exportFailed: 'The backup could not be saved. Free some space and try again.',
    problems: {
        tooLarge: 'This file is too large: a backup is 100 MB at most. Nothing was changed.',
        empty: 'This file is empty. Export the backup again. Nothing was changed.',
        cutOff: 'This file is cut off before its end. Copy or export it again. Nothing was changed.',
        notJson: 'This file is not JSON, so it is not a backup. Nothing was changed.',
        notABackup: 'This file is not a backup from this app. Nothing was changed.',
        newerVersion:
            'This backup is from a newer version. Update the app to import it. Nothing was changed.',
        invalidSession: 'A climb in this backup is not valid ({{detail}}). Nothing was changed.',
        storage: 'The import could not be saved. Free some space and import the file again.',
        unreadable: 'This file could not be read. Choose it again. Nothing was changed.',
    },
};
