export const ads = {
    mark: 'Ad',
    headline: 'Climb without ads',
    detail: 'Premium is a one-time purchase.',
    open: 'See Premium',
    close: 'Close ad',
    restHasBegun: 'Your rest has begun.',
};
