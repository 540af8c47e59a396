export const privacy = {
    title: 'Privacy',
    open: 'What is kept',
    publisher: 'The publisher’s privacy page',
    device: {
        title: 'On this device',
        text: 'Your climbs with their times, time zones, subjects and finds; your settings; and a purchase’s receipt. With an account, also its name, its key and the last Ridge that you saw. Your phone’s own backup may include these.',
    },
    server: {
        title: 'On the server',
        text: 'Without an account, nothing. With one: its made-up name, your climbs as above, when it was created, when you last climbed and whether you are climbing now. Your key and sign-ins are kept only as hashes. There is no email, real name or location. A receipt is checked and not kept. Your IP address is used to limit requests, and is not stored.',
    },
    others: {
        title: 'What other climbers see',
        text: 'Your made-up name, your height, your metres today and this week, and whether you are climbing now. Never your subjects.',
    },
    crashes: {
        title: 'Crash reports',
        text: 'When something fails, Sentry is sent the error, where in the code it happened, the kind of device, the app’s version and the addresses of its last requests. Your name and key are masked. Like any server, Sentry sees your IP address.',
        off: 'This build sends none.',
    },
    deleting: {
        title: 'Deleting it',
        text: 'Delete account, in Settings, removes your account from the server and your climbs from this device. Without your phone, sign in with your key on any other device or in a browser, and delete it there. Only the hashes stay, for 90 days, so that your other devices can be told. Those keep their own copy of your climbs: as with no account, remove the app or clear the site’s data. Files that you exported are yours to delete.',
    },
};
