import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppIcon,
  AppText,
  Card,
  type ColorName,
  Column,
  type IconComponent,
  Row,
  Section,
  spacing,
} from '@/ui';

interface EffectsSectionProps {
  title: string;
  items: string[];
  icon: IconComponent;
  iconColor: ColorName;
}

export function EffectsSection({ title, items, icon, iconColor }: EffectsSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {items.map((item) => (
          <Row key={item} gap="md" align="flex-start">
            <View style={styles.icon}>
              <AppIcon icon={icon} size="sm" color={iconColor} weight="bold" />
            </View>
            <Column flex={1}>
              <AppText>{item}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: spacing.xxs },
});
