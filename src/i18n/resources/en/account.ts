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
            'The climbs on this device were last synced with a different account. If you add them, they count for both, for good.',
        apartMessage:
            'That account held every one of them at the last sync, so you can take them off this device instead. Its key brings them back.',
        confirm: 'Add and sign in',
        keepApart: 'Take them off and sign in',
    },
    dropKey: {
        title: 'Replace the stored key?',
        known: 'This device will forget the key of your earlier account. It is the only way back into that account, so save it first:\n\n{{key}}',
        unreadable:
            'This device may hold a climber key that cannot be read just now. Going on erases it. Without a copy, its account is lost.',
        confirm: 'Forget it and go on',
    },
    notices: {
        unreadable: {
            title: 'Your account could not be read',
            message:
                'This device could not open the secure storage that holds your key. Your climbs are safe here, but are not being synced.',
            action: 'Try again',
        },
        deleting: {
            title: 'Deletion not finished',
            message:
                'Sync is paused until the server says whether your account is deleted. If it is, this device is wiped too. If not, nothing is lost.',
            action: 'Check now',
        },
        gone: {
            title: 'This account no longer exists',
            message:
                'It was deleted on another device. The climbs on this device are still here, and can go into a new account.',
            action: 'Go on without an account',
        },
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
        inDoubt:
            'Replacing the key did not finish, so this key may no longer work. Replace it again.',
    },
    replaceKey: {
        action: 'Replace key',
        title: 'Replace your key?',
        message:
            'Do this if someone else may have seen it. The old key stops working, and your other devices are signed out until you give them the new one.',
        failed: 'Replacing the key did not finish. {{reason}}',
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
        keyReplaced:
            'This key no longer works. If you replaced it on another device, enter the new key from its Settings.',
        accountGone: 'This account no longer exists.',
        unreachable: 'The server cannot be reached. Check your connection and try again.',
        rateLimited: 'Too many requests from this network. Wait a minute and try again.',
        refused: 'The server refused the request. Update the app and try again.',
        serverFault: 'The server has a problem. Try again in a few minutes.',
        noServer: 'This build of the app has no server, so accounts are unavailable.',
        device: 'This device could not save the change. Free some space and try again.',
    },
};
