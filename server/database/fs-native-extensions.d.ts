declare module 'fs-native-extensions' {
    export const tryLock: (descriptor: number) => boolean;
}
