import { useMutation } from '@tanstack/react-query';
import { isBlank, LIMITS, readMessageText } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import { confirm } from '../../../utils/confirm';
import { describeFailure } from '../../../utils/failures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface ReportSheetProps {
  /** Who is being reported. */
  name: string;
  onReport(reason: string): Promise<void>;
  onClose(): void;
}

/** Mount it while it is open. */
export function ReportSheet({
  name,
  onReport,
  onClose,
}: ReportSheetProps): ReactElement {
  const [reason, setReason] = useState('');
  const [wasTried, setTried] = useState(false);
  const report = useMutation({ mutationFn: (why: string) => onReport(why) });
  const { value, problem } = readMessageText(reason);

  function send(): void {
    setTried(true);
    if (value !== undefined) report.mutate(value);
  }

  async function close(): Promise<void> {
    const mayClose =
      isBlank(reason) ||
      (await confirm({
        title: 'Discard this report?',
        message: "It hasn't been sent.",
        confirmLabel: 'Discard report',
        cancelLabel: 'Keep writing',
        destructive: true,
      }));
    if (mayClose) onClose();
  }

  if (report.isSuccess) {
    return (
      <Sheet
        visible
        title='Report sent'
        onClose={onClose}
        footer={<Button label='Done' onPress={onClose} />}
      >
        <AppText>
          Thank you. It went to the people who run this service.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={`Report ${name}`}
      onClose={() => void close()}
      footer={
        <Button label='Send report' busy={report.isPending} onPress={send} />
      }
    >
      <TextField
        multiline
        label='What is wrong?'
        hint={`This goes to the people who run this service. ${name} isn't told.`}
        error={
          wasTried
            ? isBlank(reason)
              ? 'Say what happened.'
              : problem
            : undefined
        }
        characterLimit={LIMITS.messageCharacters}
        value={reason}
        onChangeText={setReason}
      />
      {report.error && (
        <Notice tone='danger' message={describeFailure(report.error)} />
      )}
    </Sheet>
  );
}
