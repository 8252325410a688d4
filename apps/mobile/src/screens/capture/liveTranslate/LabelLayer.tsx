import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelLayout } from '@/domain/liveTranslate/labelLayout';
import { TranslationLabel } from './TranslationLabel';

/** Rotates all labels together, about the center of a parent that centers its children. */
export function LabelLayer({ layout }: { layout: LabelLayout }): ReactNode {
  const transform = [{ rotate: `${layout.rotationDegrees}deg` }];
  return (
    <View style={[styles.layer, layout.size, { transform }]}>
      {layout.labels.map((label, index) => (
        <TranslationLabel key={index} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
