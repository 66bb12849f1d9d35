import { Button } from '@nowlane/mobile/src/components/Button';
import { Sheet } from '@nowlane/mobile/src/components/Sheet';
import { useState, type ReactNode } from 'react';
import { BillingSection } from './BillingSection';
import { MailSection } from './MailSection';
import { PushSection } from './PushSection';

/** Commands the fakes, with one section for each. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" icon="tool" label="Dev panel" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        <BillingSection />
        <PushSection />
        <MailSection />
      </Sheet>
    </>
  );
}
