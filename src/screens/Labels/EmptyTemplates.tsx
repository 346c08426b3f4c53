import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TemplateThumbnail } from '../../components/labels/TemplateThumbnail';
import { Button } from '../../components/ui/Button';
import { ThemedText } from '../../components/ui/ThemedText';
import type { LabelContent } from '../../domain/labels/labelContent';
import { BASIC_TEMPLATE, type LabelDesign } from '../../domain/templates/labelTemplate';
import { spacing } from '../../theme/metrics';

const BARCODE_DESIGN: LabelDesign = {
  widthMm: 62,
  heightMm: 29,
  codeType: 'code128',
  fields: ['name', 'code'],
  fontScale: 1,
};

interface Props {
  content: LabelContent;
  onCreate: () => void;
}

export function EmptyTemplates({ content, onCreate }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.backLabel}>
          <TemplateThumbnail design={BARCODE_DESIGN} content={content} maxHeight={80} />
        </View>
        <View style={styles.frontLabel}>
          <TemplateThumbnail design={BASIC_TEMPLATE} content={content} maxHeight={88} />
        </View>
      </View>

      <ThemedText role="heading" variant="title" style={styles.text}>
        No templates yet
      </ThemedText>
      <ThemedText variant="paragraph" color="textSecondary" style={styles.text}>
        Design a label for your own rolls and sheets: its size, its code and what it says. Until
        then, labels use the built-in Basic layout.
      </ThemedText>
      <Button icon="plus" label="Create template" onPress={onCreate} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 388,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  illustration: { width: 232, alignSelf: 'center', marginBottom: spacing.xl },
  backLabel: { alignItems: 'flex-end', transform: [{ rotate: '5deg' }] },
  frontLabel: { marginTop: -26, transform: [{ rotate: '-4deg' }] },
  text: { textAlign: 'center' },
  button: { marginTop: spacing.lg },
});
