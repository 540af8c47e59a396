import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAreAdsAllowed, useTrackingAnswer } from '@src/hooks/useAds';
import { useApp } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';

import { adSlot } from './adSlot';

const USUAL_HEIGHT = 72;

export const AdBanner = () => {
    const navigation = useNavigation();
    const { hasStore } = useApp().purchases;
    const isFocused = useIsFocused();
    const isAllowed = useAreAdsAllowed();
    const isPersonalised = useTrackingAnswer(isAllowed && isFocused);
    const [height, setHeight] = useState(USUAL_HEIGHT);

    if (!isAllowed) return null;
    // Its room is kept, so that the list above is where it was left when the screen returns.
    if (!isFocused || isPersonalised === null) return <View key="room" style={{ height }} />;
    return (
        <View
            style={styles.slot}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || USUAL_HEIGHT)}
        >
            <adSlot.Banner
                isPersonalised={isPersonalised}
                canBuyPremium={hasStore}
                onOpenPurchase={() => navigation.navigate('Purchase')}
            />
        </View>
    );
};

const styles = StyleSheet.create({ slot: { paddingVertical: space.s } });
