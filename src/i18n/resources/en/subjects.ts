export const subjects = {
    none: 'No subject',
    add: 'Add a subject',
    change: 'Change the subject: {{name}}',
    forThisClimb: 'Subject of this climb',
    forNextClimb: 'Subject of the next climb',
    field: 'Subject name',
    about: 'Such as Maths or English. Records adds up your time for each subject, and no other climber sees them.',
    save: 'Save',
    more_one: '{{count}} more',
    more_other: '{{count}} more',
    tooLong: 'A subject is one line of at most {{most}} characters.',
    unsaved: 'The change could not be saved. Free some storage and try again.',
    rename: {
        hint: 'Rename it, or join it with another subject',
        title: 'Rename this subject',
        about: 'The new name goes on every climb of “{{name}}”.',
        blank: 'Type a name for this subject.',
        others: 'Or join it with another subject:',
        join: 'Join',
        joining:
            'This subject’s climbs will all become “{{name}}”. The two cannot be split again, except climb by climb.',
    },
};
