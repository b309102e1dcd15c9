import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { useActions } from '../../hooks/useAppStore';
import { DoseExamples } from './components/DoseExamples';
import { OnboardingPage } from './components/OnboardingPage';
import { PagerHeader } from './components/PagerHeader';
import { ReminderExample } from './components/ReminderExample';
import { StockExamples } from './components/StockExamples';

const PAGES = ['doses', 'stock', 'disclaimer', 'reminders'] as const;
const DISCLAIMER_INDEX = PAGES.indexOf('disclaimer');

const PAGE_CONTENT: Record<(typeof PAGES)[number], ReactElement> = {
  doses: <DoseExamples />,
  stock: <StockExamples />,
  disclaimer: <Illustration icon={Stethoscope} tone="info" />,
  reminders: <ReminderExample />,
};

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const [pageIndex, setPageIndex] = useState(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const page = PAGES[pageIndex] ?? PAGES[0];
  const isIntroduction = pageIndex < DISCLAIMER_INDEX;

  function swipeToPage(step: 1 | -1): void {
    // Only its button leads past the disclaimer.
    if (step === -1 || isIntroduction) setPageIndex(Math.max(0, pageIndex + step));
  }

  function completeOnboarding(): void {
    actions.updateSettings({ hasCompletedOnboarding: true });
  }

  async function allowReminders(): Promise<void> {
    setIsRequesting(true);
    await actions.requestPermission();
    setIsRequesting(false);
    completeOnboarding();
  }

  const footer =
    page === 'reminders' ? (
      <Button
        label={t('onboarding.reminders.allow')}
        isLoading={isRequesting}
        onPress={() => void allowReminders()}
      />
    ) : (
      <Button
        label={t(isIntroduction ? 'onboarding.next' : 'onboarding.disclaimer.accept')}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    );

  return (
    <Screen
      header={
        <PagerHeader
          pageIndex={pageIndex}
          pageCount={PAGES.length}
          onBack={() => setPageIndex(pageIndex - 1)}
        >
          {isIntroduction && (
            <Button
              variant="text"
              label={t('onboarding.skip')}
              onPress={() => setPageIndex(DISCLAIMER_INDEX)}
            />
          )}
          {page === 'reminders' && (
            <Button
              variant="text"
              label={t('onboarding.reminders.later')}
              onPress={completeOnboarding}
            />
          )}
        </PagerHeader>
      }
      footer={footer}
    >
      <OnboardingPage
        key={page}
        title={t(`onboarding.${page}.title`)}
        message={page === 'disclaimer' ? t('common.disclaimer') : t(`onboarding.${page}.message`)}
        onSwipe={swipeToPage}
      >
        {PAGE_CONTENT[page]}
      </OnboardingPage>
    </Screen>
  );
}
