const listeners = new Set<() => void>();

/** Reports a climb that ends with the app in front, never one found ended on return. */
export const onRestStartInFront = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
};

export const tellOfRestStart = (): void => {
    for (const listener of listeners) listener();
};
