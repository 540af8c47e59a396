import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GEAR_DRAWINGS } from '@src/components/pictures/gearDrawings';
import { MilestonePicture } from '@src/components/pictures/MilestonePicture';
import { Picture } from '@src/components/pictures/Picture';
import { Glyph } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import { MILESTONES } from '@src/core/catalogue/milestones';
import { formatAltitude } from '@src/core/format';
import type { Story } from '@src/core/news/stories';
import { landmarkName } from '@src/i18n/names';
import { usePalette } from '@src/theme/PaletteProvider';

export const SMALL_PICTURE = 56;

interface RowProps {
    picture: ReactNode;
    title: string;
    caption: string;
    message?: string;
}

const Row = ({ picture, title, caption, message, children }: PropsWithChildren<RowProps>) => (
    <View style={styles.row}>
        {picture}
        <View style={styles.words}>
            <ThemedText kind="strong">{title}</ThemedText>
            <ThemedText kind="label" ink="accent" style={styles.small}>
                {caption}
            </ThemedText>
            {message !== undefined && <ThemedText kind="note">{message}</ThemedText>}
            {children}
        </View>
    </View>
);

interface StoryRowProps {
    story: Exclude<Story, { type: 'find' }>;
    milestoneSize?: number;
    /** Goes under a milestone's message. */
    children?: ReactNode;
}

export const StoryRow = ({ story, milestoneSize = SMALL_PICTURE, children }: StoryRowProps) => {
    const { t } = useTranslation();
    const { text } = usePalette();

    if (story.type === 'gear') {
        return (
            <Row
                picture={
                    <Picture drawing={GEAR_DRAWINGS[story.id]} light="day" size={SMALL_PICTURE} />
                }
                title={t(`gear.names.${story.id}`)}
                caption={t('news.newGear')}
                message={t(`gear.lines.${story.id}`)}
            />
        );
    }
    const height = formatAltitude(story.heightM);
    if (story.type !== 'milestone') {
        return (
            <Row
                picture={<Glyph name="trail-sign" size={32} colour={text.accent} />}
                title={landmarkName(story)}
                caption={
                    story.type === 'waymark' ? t('news.waymarkAt', { height }) : t('news.waymark')
                }
                message={story.type === 'waymark' ? t(`waymarks.${story.id}.message`) : undefined}
            />
        );
    }
    const number = MILESTONES.findIndex(({ id }) => id === story.id) + 1;
    return (
        <Row
            picture={<MilestonePicture milestoneId={story.id} size={milestoneSize} />}
            title={landmarkName(story)}
            caption={t('news.milestoneAt', { height, number, total: MILESTONES.length })}
            message={t(`milestones.${story.id}.message`)}
        >
            {children}
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
    words: { flex: 1, gap: 1 },
    small: { fontSize: 13, lineHeight: 17 },
});
