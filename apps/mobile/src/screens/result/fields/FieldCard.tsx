import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { useEditorPath } from '../card/CardContext';

/** A card of rows. Its surface disappears while a value is edited, so that the editor stands out. */
export function FieldCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={useEditorPath() && styles.transparent}>{children}</Card>;
}

const styles = StyleSheet.create({
  transparent: { borderColor: 'transparent', backgroundColor: 'transparent', boxShadow: 'none' },
});
