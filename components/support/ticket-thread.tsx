import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Tag } from '@/components/ui/tag';
import { Caption, Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import type { SupportTicket } from '@/domain/support-ticket';
import { SPACING } from '@/lib/theme';

export function TicketThread({ ticket }: { ticket: SupportTicket }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTicket } = useFormatters();
  return (
    <View style={styles.thread}>
      <Row isSpread>
        <Caption>{formatDateTime(ticket.createdAt)}</Caption>
        <Tag
          label={t(`ticketStatus.${ticket.status}`)}
          tone={ticket.status === 'open' ? 'warning' : 'success'}
        />
      </Row>
      <Text selectable>{formatTicket(ticket)}</Text>
      {ticket.reply && (
        <Notice tone="brand" icon="support" title={t('support.reply')} text={ticket.reply.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: SPACING.inline, paddingVertical: SPACING.gutter },
});
