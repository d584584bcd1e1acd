import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { useAndroidBack } from '../../lib/useAndroidBack';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { NavigationBar } from '../ui/NavigationBar';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { ScreenTitle } from '../ui/ScreenTitle';

const STEP_COUNT = 5;

export interface StepNavigation {
  onBack(): void;
  onNext(): void;
}

interface OnboardingStepProps {
  onBack?(): void;
  stepNumber: number;
  icon: IconName;
  title: string;
  description: string;
  submitButton: ButtonProps;
  onSkip?(): void;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  icon,
  title,
  description,
  submitButton,
  onBack,
  onSkip,
  children,
}: OnboardingStepProps): ReactElement {
  useAndroidBack(onBack);
  const progressText = `Passo ${stepNumber} de ${STEP_COUNT}`;
  return (
    <ScreenLayout
      header={
        <NavigationBar
          title={progressText}
          onBack={onBack ?? null}
          trailing={onSkip && <Button variant="link" label="Pular" onPress={onSkip} />}
        />
      }
      footer={<Button {...submitButton} />}
    >
      <ScrollContent>
        <ProgressBar label={progressText} fraction={stepNumber / STEP_COUNT} />
        <View style={styles.introduction}>
          <IconCircle icon={icon} tone="accent" size={56} />
          <ScreenTitle title={title} />
          <AppText color="muted">{description}</AppText>
        </View>
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
