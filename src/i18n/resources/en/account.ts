export const account = {
    title: 'Account',
    signIn: 'Sign in',
    signedInAs: 'Signed in as {{name}}',
    nameNote: 'Other climbers see this name. It cannot be changed.',
    prompt: {
        create: {
            title: 'Start with one tap',
            message: 'No email or password. You get a climber name, and your climbs are backed up.',
        },
        returning: {
            title: 'Already have an account?',
            message: 'Its key is in Settings on your other device.',
        },
        expired: {
            title: 'Sign in again',
            message: 'This device was signed out. Your climbs are safe, and your key is filled in.',
        },
        submit: { create: 'Create an account', key: 'Sign in' },
    },
    switch: {
        create: 'Add these climbs to a new account?',
        key: 'Add these climbs to this account?',
        message:
            'The climbs on this device were last synced with a different account. If you continue, they count for both. If you cancel, nothing changes.',
        confirm: 'Add and sign in',
    },
    key: {
        label: 'Climber key',
        saveTitle: 'Save your climber key',
        about: 'This key is the only way back into your account. Keep it private, somewhere other than this phone.',
        alsoInSettings: 'It is also in Settings.',
        copy: 'Copy key',
        copied: 'Copied',
        copyFailed: 'The key could not be copied. Select it, or write it down.',
        saved: 'I have saved it',
    },
    sync: { synced: 'All synced', waiting: '{{climbs}} waiting', local: 'Only on this phone' },
    syncHints: {
        synced: 'Your climbs are saved to your account.',
        waiting: 'Climbs upload by themselves when you are online.',
        local: 'Sign in to back up your climbs and join the Ridge.',
    },
    signOut: {
        action: 'Sign out',
        title: 'Sign out?',
        message:
            'Your climbs stay on this device. This key is the only way back in, so save it first:\n\n{{key}}',
        failed: 'Signing out did not finish. {{reason}}',
    },
    delete: {
        action: 'Delete account',
        title: 'Delete your account?',
        message:
            'Your name, altitude, records and finds are erased from the server and from this device. This cannot be undone.',
        failed: 'Deleting did not finish. {{reason}}',
    },
    problems: {
        emptyKey: 'Type or paste your climber key.',
        malformedKey:
            'A climber key has {{length}} letters and digits, with no 0, 1, I, L, O or U.',
        unauthorized: 'No account has this key. Check it for a typing slip.',
        unreachable: 'The server cannot be reached. Check your connection and try again.',
        rateLimited: 'Too many requests from this network. Wait a minute and try again.',
        refused: 'The server refused the request. Update the app and try again.',
        serverFault: 'The server has a problem. Try again in a few minutes.',
        noServer: 'This build of the app has no server, so accounts are unavailable.',
        device: 'This device could not save the change. Free some space and try again.',
    },
};
