/** Runs in the page: the texts on show that lose their left or right end to a box around them. */
export const findCutTexts = () => {
    const cut: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
        const text = texts.currentNode as Text;
        if (!text.parentElement.checkVisibility({ opacityProperty: true })) continue;
        // Word by word, since a space may hang past the end of its line.
        const words = [...text.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            return range.getBoundingClientRect();
        });
        for (let box = text.parentElement; box; box = box.parentElement) {
            if (getComputedStyle(box).overflowX === 'visible') continue;
            const { left, right } = box.getBoundingClientRect();
            if (words.every((word) => word.left > left - 1 && word.right < right + 1)) continue;
            cut.push(text.data);
            break;
        }
    }
    return cut;
};
