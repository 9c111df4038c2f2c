import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { drawingPalette, layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { BottomBar } from '@/shared/components/BottomBar';
import { IconButton } from '@/shared/components/IconButton';

/** Leaves most of the window to the diagram. Longer content scrolls. */
const MAX_BODY_HEIGHT_FRACTION = 0.28;

interface DetailPanelProps {
  title: string;
  leading?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function DetailPanel({ title, leading, onClose, children }: DetailPanelProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_FRACTION;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Details of ${title}`);
  }, [title]);

  return (
    <View style={styles.corners}>
      <BottomBar rounded>
        <View style={styles.header}>
          {leading}
          <AppText role="heading" variant="bodyStrong" numberOfLines={2} style={layout.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close details" variant="plain" onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          style={{ maxHeight }}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { backgroundColor: drawingPalette.paper },
  header: {
    ...layout.row,
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  body: { gap: spacing.sm },
});
