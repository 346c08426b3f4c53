import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelBackdrop } from '../../components/labels/LabelBackdrop';
import { TemplateThumbnail } from '../../components/labels/TemplateThumbnail';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { formatSize } from '../../domain/labels/geometry';
import type { LabelContent } from '../../domain/labels/labelContent';
import { CODE_TYPE_NAMES, type LabelTemplate } from '../../domain/templates/labelTemplate';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/formatNumber';

const THUMBNAIL_HEIGHT = 96;

interface Props {
  template: LabelTemplate;
  content: LabelContent;
  isDefault: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function TemplateCard({
  template,
  content,
  isDefault,
  onPress,
  onOpenMenu,
}: Props): ReactElement {
  const summary = [
    formatSize(template),
    CODE_TYPE_NAMES[template.codeType],
    formatCount(template.fields.length, 'field'),
  ].join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={`${template.name}, ${isDefault ? 'default, ' : ''}${summary}`}
        onPress={onPress}
      >
        <LabelBackdrop style={styles.backdrop}>
          <TemplateThumbnail design={template} content={content} maxHeight={THUMBNAIL_HEIGHT} />
        </LabelBackdrop>
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <ThemedText variant="heading" style={styles.name}>
              {template.name}
            </ThemedText>
            {isDefault && <Badge tone="navy" label="Default" hasDot={false} />}
          </View>
          <ThemedText variant="caption" color="textMuted">
            {summary}
          </ThemedText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${template.name}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  backdrop: {
    height: THUMBNAIL_HEIGHT + spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: 10,
  },
  details: {
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: MIN_TOUCH_SIZE,
  },
  titleRow: {
    minHeight: 23,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: 10 },
});
