import type { ReactElement, ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';

import { PageDots } from './PageDots';
import { Pager } from './Pager';

type OnboardingLayoutProps = {
  pages: ReactNode[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onSkip: () => void;
  onFinish: () => void;
};

export function OnboardingLayout({
  pages,
  pageIndex,
  onPageChange,
  onSkip,
  onFinish,
}: OnboardingLayoutProps): ReactElement {
  const pageOffset = useSharedValue(0);
  const isLastPage = pageIndex === pages.length - 1;

  return (
    <Screen
      footer={
        <>
          <PageDots pageCount={pages.length} pageIndex={pageIndex} pageOffset={pageOffset} />
          <Button
            label={isLastPage ? 'Set up permissions' : 'Next'}
            onPress={isLastPage ? onFinish : () => onPageChange(pageIndex + 1)}
          />
          <DoubleTapGuard key={pageIndex} />
        </>
      }
    >
      <Button isCompact variant="text" label="Skip" onPress={onSkip} className="-mr-3 self-end" />
      <Pager
        pages={pages}
        pageIndex={pageIndex}
        pageOffset={pageOffset}
        onPageChange={onPageChange}
      />
    </Screen>
  );
}
