import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default waits for a timer, which costs every answer a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

// History is on the device, and a phone has no browser to say whether it is online.
export const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
