import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Choice } from '../../components/form/Choice';
import { TemplateThumbnail } from '../../components/labels/TemplateThumbnail';
import { IconTile } from '../../components/ui/IconTile';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { formatSize } from '../../domain/labels/geometry';
import type { LabelContent } from '../../domain/labels/labelContent';
import type { LabelTemplate } from '../../domain/templates/labelTemplate';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';

const OPTION_WIDTHS = { regular: 124, largeText: 200 };
const OPTION_GAP = 10;
const THUMBNAIL_HEIGHT = 52;

interface Props {
  templates: LabelTemplate[];
  selectedId: string;
  content: LabelContent;
  onSelect: (templateId: string) => void;
  onCreate: () => void;
}

export function TemplatePicker(props: Props): ReactElement {
  const { templates, selectedId, content, onSelect, onCreate } = props;
  const styles = useThemedStyles(createStyles);
  const width = useIsLargeText() ? OPTION_WIDTHS.largeText : OPTION_WIDTHS.regular;
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelectedOption(): void {
    const selectedIndex = templates.findIndex(({ id }) => id === selectedId);
    const previousOptionX = Math.max(selectedIndex - 1, 0) * (width + OPTION_GAP);

    scrollViewRef.current?.scrollTo({ x: previousOptionX, animated: false });
  }

  return (
    <View style={styles.picker}>
      <ThemedText role="heading" variant="overline" color="textMuted">
        Template
      </ThemedText>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelectedOption}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View role="radiogroup" aria-label="Template" style={styles.options}>
          {templates.map(template => (
            <Choice
              key={template.id}
              role="radio"
              label={`${template.name}, ${formatSize(template)}`}
              isSelected={template.id === selectedId}
              onPress={() => onSelect(template.id)}
              style={[styles.option, { width }, template.id === selectedId && styles.selected]}
            >
              <View style={styles.thumbnail}>
                <TemplateThumbnail
                  design={template}
                  content={content}
                  maxHeight={THUMBNAIL_HEIGHT}
                />
              </View>
              <ThemedText variant="label" numberOfLines={1}>
                {template.name}
              </ThemedText>
              <ThemedText variant="caption" color="textMuted" numberOfLines={1}>
                {formatSize(template)}
              </ThemedText>
            </Choice>
          ))}
        </View>

        <Touchable
          role="button"
          aria-label="New template"
          onPress={onCreate}
          style={[styles.create, { width }]}
        >
          <IconTile icon="plus" tone="red" />
          <ThemedText variant="label" color="textSecondary">
            New template
          </ThemedText>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    picker: { gap: spacing.sm, marginVertical: spacing.xs },
    scrollView: { marginHorizontal: -spacing.lg },
    content: { gap: OPTION_GAP, paddingHorizontal: spacing.lg },
    options: { flexDirection: 'row', gap: OPTION_GAP },
    option: {
      padding: spacing.sm,
      borderRadius: radii.row,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.card,
    },
    selected: { borderColor: fixedColors.brand },
    thumbnail: {
      height: THUMBNAIL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
    },
    create: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderRadius: radii.row,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.inputBorder,
    },
  });
