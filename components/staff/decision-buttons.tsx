import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import type { ReviewDecision } from '@/domain/callables';
import { useOpenNextItem } from '@/hooks/use-open-next-item';

import { ReasonButton } from './reason-button';

type Props = {
  queueName: 'profiles' | 'proofs';
  itemId: string;
  isAwaitingReview: boolean;
  onDecide(decision: ReviewDecision): Promise<unknown>;
};

/** Approves or rejects an item, then opens the next one in its queue. */
export function DecisionButtons({
  queueName,
  itemId,
  isAwaitingReview,
  onDecide,
}: Props): ReactNode {
  const { t } = useTranslation();
  const openNextItem = useOpenNextItem(queueName, itemId);
  const review = useMutation({
    mutationFn: (decision: ReviewDecision) => onDecide(decision),
    onSuccess: (_, { decision }) => openNextItem(t(`review.${queueName}.${decision}Confirmation`)),
  });

  // The listener can report this reviewer's own decision before the callable returns.
  if (!isAwaitingReview && !review.isPending && !review.isSuccess) {
    return (
      <>
        <Notice tone="warning" text={t('errors.already_reviewed')} />
        <Button label={t('review.next')} onPress={openNextItem} />
      </>
    );
  }

  const isApproval = review.variables?.decision === 'approve';
  return (
    <>
      <ErrorNotice error={isApproval ? review.error : null} />
      <Row wraps align="stretch">
        <ReasonButton
          grows
          category={queueName === 'profiles' ? 'profileRejection' : 'proofRejection'}
          isDisabled={review.isPending}
          onSubmit={(reason) => review.mutateAsync({ decision: 'reject', reason })}
        />
        <NetworkButton
          grows
          label={t(`review.${queueName}.approve`)}
          isLoading={review.isPending}
          onPress={() => review.mutate({ decision: 'approve' })}
        />
      </Row>
    </>
  );
}
