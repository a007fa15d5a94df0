import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { BORDER_WIDTH, RADII, SIZES } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

type SystemDialogProps = { title: string; onClose: () => void; children: ReactNode };

/** Stands in for a screen of Android or of another app. The badge and the dashes mark it as such. */
export function SystemDialog({ title, onClose, children }: SystemDialogProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Overlay isOpen label={title} onClose={onClose}>
      <View style={styles.window}>
        <View style={[styles.dialog, { backgroundColor: colors.sheet, borderColor: colors.muted }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <Badge label="Simulated Android screen" />
              <Text role="heading" variant="subheading" style={styles.title}>
                {title}
              </Text>
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SIZES.gutter },
  dialog: {
    width: '100%',
    maxWidth: SIZES.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADII.panel,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
  },
  content: { gap: SIZES.stack, padding: SIZES.gutter },
  header: { alignItems: 'center', gap: 14, paddingBottom: SIZES.stack },
  title: { textAlign: 'center' },
});
