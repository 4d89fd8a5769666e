import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { AdBanner, AdBannerProps } from '../../src/services';
import type { OutcomeStore } from './outcomes';

/** A `slow` banner reports neither `onLoad` nor `onError`. */
export function createFakeAdBanner(outcomes: OutcomeStore): AdBanner {
  return function FakeAdBanner({ onLoad, onError }: AdBannerProps) {
    const reportOutcome = useEffectEvent(() => {
      const { adBanner } = outcomes.get();
      if (adBanner === 'load') {
        onLoad();
      } else if (adBanner === 'fail') {
        onError();
      }
    });
    useEffect(() => reportOutcome(), []);

    return (
      <View testID="ad-banner" style={styles.banner}>
        <Text allowFontScaling={false} style={styles.label}>
          Test ad
        </Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#3A3D42',
  },
  label: { color: '#E4E6EA', fontFamily: 'Inter-Medium', fontSize: 13 },
});
