/** Safari fetches a download's address some time after the click. */
const DOWNLOAD_LIFETIME_MS = 60_000;

/** For the web twins only. */
export const download = (file: File): void => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
};
